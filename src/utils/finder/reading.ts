import { OPPOSITES, type Term, type TermIndex } from './vocabulary';
import { NOT } from './words';

function negated({ text, leafIds }: Term): Term {
  const pleasant = leafIds.every(id => id in OPPOSITES);
  return {
    text: `${NOT} ${text}`,
    leafIds: pleasant ? leafIds.flatMap(id => OPPOSITES[id] ?? []) : [],
  };
}

/** The terms among some words, in order. The longest wins, so "let down" is not "down". */
export function termsIn(words: string[], index: TermIndex): Term[] {
  const found: Term[] = [];
  let readUpTo = 0;
  for (let start = 0; start < words.length; start++) {
    for (let end = words.length; end > start && start >= readUpTo; end--) {
      const term = index(words.slice(start, end));
      if (term) {
        found.push(words[start - 1] === NOT ? negated(term) : term);
        readUpTo = end;
      }
    }
  }
  return found;
}
