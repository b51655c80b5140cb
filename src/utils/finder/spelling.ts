import Fuse from 'fuse.js/basic';
import { SPELLINGS } from './vocabulary';
import { isFiller } from './words';

/** The terms that begin with what has been typed. */
export function completionsOf(typed: string): string[] {
  return SPELLINGS.filter(key => key.startsWith(typed));
}

/** The same for words that differ only by doubled letters or spaces. */
function outlineOf(text: string): string {
  return text.replace(/ /g, '').replace(/(.)\1+/g, '$1');
}

const BY_OUTLINE = new Map(SPELLINGS.map(key => [outlineOf(key), key]));

/** Held keys and swapped neighbours, which a fuzzy match counts as several mistakes each. */
export function slipsOf(typed: string): string[] {
  const swaps = Array.from(
    typed,
    (letter, at) =>
      typed.slice(0, at) + typed.charAt(at + 1) + letter + typed.slice(at + 2),
  );
  const held = BY_OUTLINE.get(outlineOf(typed));
  return SPELLINGS.filter(key => key === held || swaps.includes(key));
}

/** None in a short word, where one mistake makes another word. */
function mistakesAllowedIn({ length }: string): number {
  return Math.min(2, Math.floor((length - 1) / 4));
}

/** Fuse matches any part of a text. Marking both ends makes it weigh the whole. */
const whole = (text: string): string => `[${text}]`;

/** The term that a misspelling was most likely meant to be. Its first letter is taken to be right. */
export function correctionOf(typed: string): string | undefined {
  if (typed.length < 3 || isFiller(typed)) {
    return undefined;
  }
  const fuse = new Fuse(completionsOf(typed.charAt(0)).map(whole), {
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
  return slipsOf(typed)[0] ?? nearest?.key;
}
