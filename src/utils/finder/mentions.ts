import {
  AMBIGUOUS,
  CAUSES,
  DOUBTS,
  tellsOfLack,
  tellsOfLoss,
  NEGATIONS,
  OTHERS,
  QUESTIONS,
  RELIEF_AFTER,
} from './cues';
import {
  isPleasantTerm,
  keyOf,
  LONGEST_TERM,
  type Term,
  type Vocabulary,
} from './vocabulary';
import type { Word } from './words';

/**
 * How a clause holds a term: as the writer's `own` feeling, as `lacking`, as
 * `denied`, as `doubtful` (someone else's, or only a possibility), or `in passing`.
 */
export type Stance = 'own' | 'lacking' | 'denied' | 'doubtful' | 'in passing';

export interface Mention {
  term: Term;
  stance: Stance;
}

/** A term, and the words from `start` up to `end` that spell it. */
interface Match {
  term: Term;
  start: number;
  end: number;
}

/** Over how many words a lack surely reaches. Further on, it only casts doubt. */
const REACH = 3;

/** The terms among some words, in order. The longest wins, so "let down" is not "down". */
function matchesIn(words: string[], vocabulary: Vocabulary): Match[] {
  const matches: Match[] = [];
  for (let start = 0; start < words.length; start++) {
    const last = Math.min(words.length, start + LONGEST_TERM);
    for (let end = last; end > start; end--) {
      const term = vocabulary.get(keyOf(words.slice(start, end)));
      if (term) {
        matches.push({ term, start, end });
        start = end - 1;
        break;
      }
    }
  }
  return matches;
}

/** Where the first such word is, or past the end if there is none. */
function firstOf(
  words: string[],
  test: (word: string, at: number) => boolean,
): number {
  const at = words.findIndex(test);
  return at < 0 ? words.length : at;
}

/** The feelings that a clause mentions, and the words that are no part of any. */
export function readClause(
  clause: Word[],
  vocabulary: Vocabulary,
): { mentions: Mention[]; otherWords: string[] } {
  const words = clause.map(({ text }) => text);
  const firstLack = firstOf(
    words,
    (word, at) => QUESTIONS.has(word) || tellsOfLack(word, at, words),
  );
  const firstDoubt = Math.min(
    firstLack,
    firstOf(words, word => DOUBTS.has(word)),
  );
  const firstOther = firstOf(words, word => OTHERS.has(word));
  const isFree = words.map(() => true);
  /** Where a list of the writer's feelings, "calm and happy", has got to. */
  let listEnd = -1;

  function stanceOf({ term, start, end }: Match): Stance {
    const before = words.slice(Math.max(0, start - REACH), start);
    const previous = before[before.length - 1] ?? '';
    const isListed = listEnd === (previous === 'and' ? start - 1 : start);
    const endsPhrase = (words[end] ?? 'and') === 'and';
    const ofWriter = clause[start]?.ofWriter;
    const isFelt =
      ofWriter === 'is' ||
      isListed ||
      (start === 0 &&
        (endsPhrase ||
          (!AMBIGUOUS.has(term.text) && CAUSES.has(words[end] ?? ''))));
    const isOwn = isFelt || ofWriter === 'does';
    const isVague =
      AMBIGUOUS.has(term.text) && (!isFelt || words[end] === 'to');

    if (!isPleasantTerm(term)) {
      // "I don't have no hope" says no twice, and means it once.
      if (
        (NEGATIONS.has(previous) && !NEGATIONS.has(words[start] ?? '')) ||
        RELIEF_AFTER.has(words.slice(end, end + 2).join(' '))
      ) {
        return 'denied';
      }
      return isVague ? 'doubtful' : 'own';
    }
    if (
      before.some(tellsOfLack) ||
      (!ofWriter && words.slice(end, end + REACH).some(tellsOfLoss)) ||
      (end === words.length - 1 && NEGATIONS.has(words[end] ?? ''))
    ) {
      return isVague && !endsPhrase ? 'doubtful' : 'lacking';
    }
    if (isVague || (isOwn ? firstLack : firstDoubt) < start) {
      return 'doubtful';
    }
    if (isOwn && !OTHERS.has(previous)) {
      return 'own';
    }
    return firstOther < start ? 'doubtful' : 'in passing';
  }

  const mentions = matchesIn(words, vocabulary).map(match => {
    const stance = stanceOf(match);
    if (stance !== 'doubtful') {
      // The word that denies a term, before or after it, is used up with it.
      const margin = stance === 'denied' ? 1 : 0;
      isFree.fill(false, Math.max(0, match.start - margin), match.end + margin);
    }
    listEnd = stance === 'own' ? match.end : -1;
    return { term: match.term, stance };
  });
  return { mentions, otherWords: words.filter((_, at) => isFree[at]) };
}
