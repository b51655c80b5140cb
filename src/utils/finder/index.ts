import { termsInBodyLines } from './bodyLines';
import { termsIn } from './reading';
import { completionsOf, correctionOf, slipsOf } from './spelling';
import { BY_SPELLING, BY_STEM, type Term } from './vocabulary';
import { NOT, wordsOf } from './words';

const MOST_LEAVES = 3;
const MOST_WORDS = 12;

export interface Found {
  leafId: string;
  /** What the typing was taken to mean: "bored" for "bor". */
  term: string;
}

function read(text: string): Term[] {
  return termsIn(text.split(' '), BY_SPELLING);
}

function readUnfinished(words: string[]): Term[] {
  const typed = words.join(' ');
  const denied =
    words[0] === NOT
      ? completionsOf(words.slice(1).join(' ')).map(key => `${NOT} ${key}`)
      : [];
  return [...completionsOf(typed), ...denied, ...slipsOf(typed)].flatMap(read);
}

/** "Unexcited" and "joyless" are "not excited" and "not joy". */
function readAffixed(words: string[]): Term[] {
  const plain = words
    .join(' ')
    .replace(/\bun(\w+)|(\w+)less\b/g, `${NOT} $1$2`);
  return termsIn(plain.split(' '), BY_STEM);
}

function readMisspelt(words: string[]): Term[] {
  return read(words.map(word => correctionOf(word) ?? word).join(' '));
}

/** From the surest to the boldest. The first that recognises anything gives the answer. */
const READINGS: ((words: string[]) => Term[])[] = [
  words => termsIn(words, BY_SPELLING),
  termsInBodyLines,
  words => termsIn(words, BY_STEM),
  readUnfinished,
  readAffixed,
  readMisspelt,
  words => readMisspelt([words.join(' ')]),
];

/** Every term's nearest leaf comes before any term's second. */
function nearestLeaves(terms: Term[]): Found[] {
  return terms
    .flatMap(({ text, leafIds }) =>
      leafIds.map((leafId, rank) => ({ leafId, term: text, rank })),
    )
    .sort((a, b) => a.rank - b.rank)
    .filter(
      (found, at, all) =>
        all.findIndex(({ leafId }) => leafId === found.leafId) === at,
    )
    .slice(0, MOST_LEAVES)
    .map(({ leafId, term }) => ({ leafId, term }));
}

/** Up to three leaves for whatever someone typed, the nearest first. */
export function findFeelings(text: string): Found[] {
  const words = wordsOf(text).slice(0, MOST_WORDS);
  for (const reading of words.some(word => word !== NOT) ? READINGS : []) {
    const terms = reading(words);
    if (terms.length > 0) {
      return nearestLeaves(terms);
    }
  }
  return [];
}

/** The nearest leaf to a word or term that the finder knows as it is spelt, or null. */
export function leafForWord(text: string): string | null {
  return BY_SPELLING(wordsOf(text))?.leafIds[0] ?? null;
}
