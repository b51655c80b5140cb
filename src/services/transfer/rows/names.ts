import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { tagKey } from '@/utils/tags/tagName';
import { countCharacters } from '@/utils/text/characters';
import { memoize } from './memoize';

/** A mood or an activity of another app. */
export interface Name {
  /** The same for all its spellings. */
  key: string;
  /** As it was first spelt. */
  full: string;
  /** Within the limit, and unlike every other name of the file. */
  short: string;
}

/** A control character, or half of a surrogate pair. */
const UNSTORABLE = /[\p{Cc}\p{Cs}]/gu;

const tidy = (text: string): string => text.replace(UNSTORABLE, ' ').trim();

export function hasName(text: string): boolean {
  return /\w/.test(text) || tagKey(tidy(text)) !== '';
}

function cut(text: string, limit: number): string {
  let kept = '';
  for (const letter of splitGraphemes(text)) {
    if (countCharacters(kept + letter) > limit) {
      break;
    }
    kept += letter;
  }
  return kept.trimEnd();
}

/** Gives a function that finds the one `Name` for a text. A blank text has none. A shortened one is unlike any of `inUse`. */
export function nameFinder(
  limit: number,
  inUse: string[] = [],
): (text: string) => Name | null {
  const byKey = new Map<string, Name>();
  const takenKeys = new Set(inUse.map(tagKey));
  const shortenedKeys = new Set<string>();
  let number = 1;

  function fit(full: string, key: string): string {
    if (countCharacters(full) <= limit && !shortenedKeys.has(key)) {
      return full;
    }
    let short = `${cut(full, limit - 1)}…`;
    while (takenKeys.has(tagKey(short))) {
      const ending = `… ${++number}`;
      short = cut(full, limit - ending.length) + ending;
    }
    shortenedKeys.add(tagKey(short));
    return short;
  }

  return memoize(text => {
    const full = tidy(text);
    const key = tagKey(full);
    if (key !== '' && !byKey.has(key)) {
      const short = fit(full, key);
      takenKeys.add(tagKey(short));
      byKey.set(key, { key, full, short });
    }
    return byKey.get(key) ?? null;
  });
}
