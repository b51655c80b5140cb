import { emotionOf } from '@/utils/emotions/catalogue';
import { wordProblem } from '@/utils/entry/entryRules';
import { isStorable } from '@/utils/text/characters';
import { fold } from '@/utils/text/fold';
import type { Reading } from './reading';
import { keyOf } from './vocabulary';
import { wordsOf } from './words';

const MOST_WORDS = 3;
const SENTENCE = /^(i|im|we|it|its)\b|\b(is|are|was)\b/;

/** As the user would have put it: their own spelling, unless it was unfinished, mistyped or padded. */
function wordingOf(
  typed: string,
  { text, isLacking, isRespelt }: Reading,
): string | undefined {
  const folded = fold(typed);
  if (folded === fold(text)) {
    return typed;
  }
  if (SENTENCE.test(folded) || folded.split(' ').length > MOST_WORDS) {
    return undefined;
  }
  if (isLacking) {
    return isRespelt ? undefined : typed;
  }
  const [typedWords, termWords] = [wordsOf(typed), wordsOf(text)];
  const isPadded = termWords.every(word => typedWords.includes(word));
  const isUnfinished = keyOf(termWords).startsWith(keyOf(typedWords));
  return isRespelt || isPadded || isUnfinished ? text : typed;
}

/** The word to keep beside a leaf that the finder led to: never a sentence, or the leaf's own name. */
export function ownWordFor(
  text: string,
  reading: Reading,
  leafId: string,
): string | undefined {
  const word = wordingOf(text.replace(/[\s.,;!?…"“”]+/g, ' ').trim(), reading);
  return word &&
    isStorable(word) &&
    !wordProblem(word) &&
    keyOf(wordsOf(word)) !== fold(emotionOf(leafId).name)
    ? word
    : undefined;
}
