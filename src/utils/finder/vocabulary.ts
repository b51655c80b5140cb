import { stem } from 'porter2';
import feelingWords from '@/assets/feelingWords.json';
import { EMOTIONS, leavesOf } from '@/utils/emotions/catalogue';
import { isPleasant } from '@/utils/emotions/sides';
import { wordsOf } from './words';

/** A word or phrase, with the leaves nearest to it first. */
export interface Term {
  text: string;
  leafIds: string[];
}

/** Terms by `keyOf` their words, the likeliest first. */
export type Vocabulary = Map<string, Term & { words: string[] }>;

/** No term has more words that carry meaning. */
export const LONGEST_TERM = 5;

/** Spaces do not count, so "home sick" is "homesick". */
export const keyOf = (words: string[]): string => words.join('');

export function isPleasantTerm({ leafIds: [nearest = ''] }: Term): boolean {
  return isPleasant(nearest);
}

/** Of terms that share a key, the first is kept. */
function indexTerms(terms: Term[]): Vocabulary {
  const index: Vocabulary = new Map();
  for (const term of terms) {
    const words = wordsOf(term.text);
    const key = keyOf(words);
    if (key !== '' && !index.has(key)) {
      index.set(key, { ...term, words });
    }
  }
  return index;
}

const everyday: Record<string, string[]> = feelingWords;

const wheelTerms = EMOTIONS.map(({ id, name }): Term => {
  const text = name.toLowerCase();
  return { text, leafIds: everyday[text] ?? leavesOf(id).map(leaf => leaf.id) };
});

const everydayTerms = Object.entries(everyday)
  .map(([text, leafIds]): Term => ({ text, leafIds }))
  .sort((a, b) => a.text.length - b.text.length);

/** The wheel's own names, then short words before long. */
export const BUILT_IN = indexTerms([...wheelTerms, ...everydayTerms]);

// Where a hard and a pleasant word share a stem ("crushed" and "crush"), the hard one has it.
const BY_STEM = new Map(
  [...BUILT_IN.values()]
    .sort((a, b) => Number(isPleasantTerm(a)) - Number(isPleasantTerm(b)))
    .reverse()
    .map(term => [keyOf(term.words.map(stem)), term]),
);

/** The term of which these words are another form: "exhausted" for "exhaustion". */
export function termByStem(words: string[]): Term | undefined {
  return BY_STEM.get(keyOf(words.map(stem)));
}

/** The built-in terms and the user's own words, each of which leads to the user's leaf first. */
export function withLearntWords(
  learnt: { word: string; emotionId: string }[],
): Vocabulary {
  const own = indexTerms(
    learnt.map(({ word, emotionId }) => ({
      text: word,
      leafIds: [
        emotionId,
        ...(BUILT_IN.get(keyOf(wordsOf(word)))?.leafIds ?? []),
      ],
    })),
  );
  // A map keeps a key's first place and its last value.
  return new Map([...own, ...BUILT_IN, ...own]);
}
