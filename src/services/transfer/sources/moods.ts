import { leafForWord } from '@/utils/finder';

/** A neutral mood is flat for some people and settled for others. */
export const NEUTRAL = ['numb', 'calm'];

const NEUTRAL_WORDS = /^(meh|neutral|ok|okay|fine|alright|average|so.so)$/i;

/** The likely leaves for each step of a five-point scale, from the best to the worst. */
export const FIVE_STEPS: string[][] = [
  ['cheerful'],
  ['content'],
  NEUTRAL,
  ['disappointed'],
  ['helpless'],
];

/** The likely leaves for a word that the finder knows as it is spelt. */
export function leavesForWord(mood: string): string[] {
  const found = leafForWord(mood);
  const others = NEUTRAL_WORDS.test(mood) ? NEUTRAL : [];
  return [...new Set(found ? [found, ...others] : others)];
}
