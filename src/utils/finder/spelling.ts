import Fuse from 'fuse.js/basic';
import { outlineOf, swapsOf } from '@/utils/text/slips';
import {
  isPleasantTerm,
  keyOf,
  type Term,
  type Vocabulary,
} from './vocabulary';

/**
 * The terms that begin with what has been typed. A pleasant one must be on its
 * last word, since a further word can turn the meaning round: "fired up".
 */
export function completionsOf(words: string[], vocabulary: Vocabulary): Term[] {
  const typed = words.join(' ');
  return [...vocabulary.values()].filter(
    term =>
      term.words.join(' ').startsWith(typed) &&
      (!isPleasantTerm(term) || term.words.length === words.length),
  );
}

/** The first letter is taken to be right. */
function keysNear(typed: string, vocabulary: Vocabulary): string[] {
  return [...vocabulary.keys()].filter(key => key[0] === typed[0]);
}

/** Held keys and swapped neighbours, which a fuzzy match counts as several mistakes each. */
export function slipsOf(words: string[], vocabulary: Vocabulary): Term[] {
  const typed = keyOf(words);
  const held = keysNear(typed, vocabulary).filter(
    key => outlineOf(key) === outlineOf(typed),
  );
  return [...held, ...swapsOf(typed)].flatMap(key => vocabulary.get(key) ?? []);
}

/** None in a short word, where one mistake makes another word. */
function mistakesAllowedIn({ length }: string): number {
  return Math.min(2, Math.floor((length - 1) / 4));
}

/** Fuse matches any part of a text. Marking both ends makes it weigh the whole. */
const whole = (text: string): string => `[${text}]`;

/** The term that a misspelling was most likely meant to be. */
export function correctionOf(
  words: string[],
  vocabulary: Vocabulary,
): Term | undefined {
  const typed = keyOf(words);
  const fuse = new Fuse(keysNear(typed, vocabulary).map(whole), {
    includeScore: true,
    threshold: 0.3,
    // With these two, a score is the share of letters that are wrong.
    ignoreFieldNorm: true,
    ignoreLocation: true,
  });
  const nearest = fuse
    .search(whole(typed))
    .map(({ item, score = 1 }) => ({
      key: item.slice(1, -1),
      mistakes: Math.round(score * whole(typed).length),
      misfit: Math.abs(item.length - whole(typed).length - 1),
    }))
    // Between equals, a letter was more likely dropped than added.
    .sort((a, b) => a.mistakes - b.mistakes || a.misfit - b.misfit)
    .find(
      ({ key, mistakes }) =>
        mistakes <= mistakesAllowedIn(key.slice(0, typed.length + 1)),
    );
  return nearest && vocabulary.get(nearest.key);
}
