import { stem } from 'porter2';
import { LEAVES } from '@/utils/emotions/catalogue';
import { isPleasant } from '@/utils/emotions/sides';
import type { Term } from './vocabulary';
import { wordsOf } from './words';

const stemsOf = (text: string): string[] => wordsOf(text).map(stem);

const BODY_STEMS = stemsOf(
  `head temples face cheeks eyes eyelids ears nose lips jaw chin voice throat
  shoulders arms hands palms fists chest ribs breastbone heart pulse breath
  stomach belly gut back spine limbs knees feet skin muscles body
  ache burn chill crawl fizz heat knot prickle sigh sting tingle weight`,
);

// Reversed, to put the hard feelings first: they are why people look up a body word.
const LINES = LEAVES.map(({ id, description = '' }) => ({
  id,
  stems: stemsOf(description),
})).reverse();

/**
 * For words about the body, the leaves whose body lines have the most of them.
 * A hard feeling's line may lack one of the words, and a pleasant one's none.
 */
export function termsInBodyLines(words: string[]): Term[] {
  const hits = LINES.map(({ id, stems }) => ({
    id,
    shared: words.filter(word => stems.includes(stem(word))),
  })).filter(
    ({ id, shared }) =>
      shared.some(word => BODY_STEMS.includes(stem(word))) &&
      words.length - shared.length <= (isPleasant(id) ? 0 : 1),
  );
  const most = Math.max(...hits.map(({ shared }) => shared.length));
  return hits
    .filter(({ shared }) => shared.length === most)
    .map(({ id, shared }) => ({ text: shared.join(' '), leafIds: [id] }));
}
