import { stanceJudge, type Match, type Stance } from './stance';
import { keyOf, LONGEST_TERM, type Term, type Vocabulary } from './vocabulary';
import type { Word } from './words';

export interface Mention {
  term: Term;
  stance: Stance;
}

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

/** The feelings that a clause mentions, and the words that are no part of any. */
export function readClause(
  clause: Word[],
  vocabulary: Vocabulary,
): { mentions: Mention[]; otherWords: string[] } {
  const words = clause.map(({ text }) => text);
  const stanceOf = stanceJudge(clause);
  const isFree = words.map(() => true);
  /** Where a list of the writer's feelings, "calm and happy", has got to. */
  let listEnd = -1;

  const mentions = matchesIn(words, vocabulary).map(match => {
    const joint = words[match.start - 1] === 'and' ? 1 : 0;
    const stance = stanceOf(match, match.start - joint === listEnd);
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
