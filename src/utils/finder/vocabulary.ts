import { stem } from 'porter2';
import feelingWords from '@/assets/feelingWords.json';
import { EMOTIONS, leavesOf } from '@/utils/emotions/catalogue';
import { wordsOf } from './words';

/** A word or phrase, with the leaves nearest to it first. */
export interface Term {
  text: string;
  leafIds: string[];
}

const everyday: Record<string, string[]> = feelingWords;

const wheelTerms = EMOTIONS.map(({ id, name }): Term => {
  const text = name.toLowerCase();
  return { text, leafIds: everyday[text] ?? leavesOf(id).map(leaf => leaf.id) };
});

const everydayTerms = Object.entries(everyday)
  .map(([text, leafIds]): Term => ({ text, leafIds }))
  .sort((a, b) => a.text.length - b.text.length);

/** The likeliest first: the wheel's own names, then short words before long. */
const TERMS = [...wheelTerms, ...everydayTerms].map(term => ({
  term,
  words: wordsOf(term.text),
}));

/** Each term as `wordsOf` spells it. */
export const SPELLINGS = [
  ...new Set(TERMS.map(({ words }) => words.join(' '))),
];

export type TermIndex = (words: string[]) => Term | undefined;

/** Spaces do not count, so "home sick" is "homesick". */
function indexBy(formOf: (word: string) => string): TermIndex {
  const keyOf = (words: string[]): string => words.map(formOf).join('');
  const terms = new Map(
    TERMS.map(({ term, words }) => [keyOf(words), term] as const).reverse(),
  );
  return words => terms.get(keyOf(words));
}

export const BY_SPELLING = indexBy(word => word);
export const BY_STEM = indexBy(stem);

/** Where the lack of a pleasant feeling leads. The lack of a hard one says too little. */
export const OPPOSITES: Record<string, string[]> = {
  cheerful: ['disappointed', 'drained'],
  playful: ['numb'],
  excited: ['numb', 'anxious'],
  inspired: ['numb', 'drained'],
  proud: ['inadequate', 'ashamed'],
  hopeful: ['helpless', 'disappointed'],
  tender: ['numb', 'lonely'],
  passionate: ['numb'],
  accepted: ['rejected', 'lonely'],
  trusting: ['anxious', 'uncomfortable'],
  grateful: ['resentful'],
  compassionate: ['numb', 'scornful'],
  calm: ['anxious', 'overwhelmed'],
  relaxed: ['anxious', 'uncomfortable'],
  content: ['disappointed', 'frustrated'],
  relieved: ['anxious'],
  safe: ['anxious', 'panicked'],
  present: ['numb', 'overwhelmed'],
};
