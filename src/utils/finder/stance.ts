import {
  AMBIGUOUS,
  CAUSES,
  DOUBTS,
  ENDINGS,
  GAINS,
  NEGATIONS,
  OTHERS,
  QUESTIONS,
  RELIEF_AFTER,
  tellsOfLack,
  tellsOfLoss,
} from './cues';
import { isPleasantTerm, type Term } from './vocabulary';
import type { Word } from './words';

/**
 * How a clause holds a term: as the writer's `own` feeling, as `lacking`, as
 * `denied`, as `doubtful` (someone else's, or only a possibility), or `in passing`.
 */
export type Stance = 'own' | 'lacking' | 'denied' | 'doubtful' | 'in passing';

/** A term, and the words from `start` up to `end` that spell it. */
export interface Match {
  term: Term;
  start: number;
  end: number;
}

/** Over how many words a lack surely reaches. Further on, it only casts doubt. */
const REACH = 3;

/** Judges the terms of one clause. A term `isListed` if it follows one of the writer's own: "calm and free". */
export function stanceJudge(
  clause: Word[],
): (match: Match, isListed: boolean) => Stance {
  const words = clause.map(({ text }) => text);
  const wordAt = (at: number): string => words[at] ?? '';
  const firstOf = (test: (word: string, at: number) => boolean): number => {
    const at = words.findIndex(test);
    return at < 0 ? Infinity : at;
  };
  const firstLack = firstOf(
    (word, at) => QUESTIONS.has(word) || tellsOfLack(word, at, words),
  );
  const firstDoubt = firstOf(word => DOUBTS.has(word) || OTHERS.has(word));

  const endsPhrase = ({ end }: Match): boolean =>
    ['', 'and'].includes(wordAt(end));

  /** "I am calm", or a clause that is only "calm" or "proud of it". */
  const isFelt = (match: Match): boolean =>
    clause[match.start]?.ofWriter === 'is' ||
    (match.start === 0 &&
      (endsPhrase(match) ||
        (!AMBIGUOUS.has(match.term.text) && CAUSES.has(wordAt(match.end)))));

  /** "Not sad" and "the pain has gone". "I don't have no hope" says no twice, and means it once. */
  const isDenied = ({ start, end }: Match): boolean =>
    (NEGATIONS.has(wordAt(start - 1)) && !NEGATIONS.has(wordAt(start))) ||
    (end === words.length - 1 && RELIEF_AFTER.has(wordAt(end)));

  /** "Hard to focus", "hope is gone" and "happy not". */
  const isLacking = ({ start, end }: Match): boolean =>
    words.slice(Math.max(0, start - REACH), start).some(tellsOfLack) ||
    (!clause[start]?.ofWriter &&
      words.slice(end, end + REACH).some(tellsOfLoss)) ||
    (end === words.length - 1 && NEGATIONS.has(wordAt(end)));

  /** An unknown word may undo the feeling that it governs: "undermines my confidence". */
  const isGoverned = ({ start }: Match): boolean =>
    wordAt(start - 1) === 'for' ||
    (clause[start]?.role === 'thing' &&
      !['', 'and'].includes(wordAt(start - 1)));

  /** A feeling that is talked about need not be felt: "happiness is a myth". */
  const isTalkedAbout = ({ end }: Match): boolean =>
    clause[end]?.role === 'description' &&
    !clause[end].ofWriter &&
    !GAINS.has(wordAt(end));

  return (match, isListed) => {
    const { term, start, end } = match;
    const felt = isListed || isFelt(match);
    const isVague = AMBIGUOUS.has(term.text) && (!felt || wordAt(end) === 'to');
    if (!isPleasantTerm(term)) {
      return isDenied(match) ? 'denied' : isVague ? 'doubtful' : 'own';
    }
    if (isLacking(match) && (!isVague || endsPhrase(match))) {
      return 'lacking';
    }
    if (
      isVague ||
      firstLack < start ||
      ENDINGS.has(wordAt(end)) ||
      isTalkedAbout(match)
    ) {
      return 'doubtful';
    }
    if ((felt || clause[start]?.ofWriter) && !OTHERS.has(wordAt(start - 1))) {
      return 'own';
    }
    return firstDoubt < start || isGoverned(match) ? 'doubtful' : 'in passing';
  };
}
