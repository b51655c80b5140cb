import { fold } from '@/utils/text/fold';
import { memoize } from './memoize';

/** A language's names for the months, folded, each with its index from 0. */
export type MonthNames = Map<string, number>;

const LANGUAGES =
  'en-GB de fr es it pt nl pl cs sk hr sl sr sr-Latn ru uk bg ro hu fi sv da nb et lv lt el tr ca id ms he ar fa hi th'.split(
    ' ',
  );

export function wordsIn(text: string): string[] {
  return text.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
}

/** Long and short, alone and beside a day, where many languages inflect them. */
const monthNamesIn = memoize((language: string | undefined): MonthNames => {
  const names: MonthNames = new Map();
  for (const month of ['short', 'long'] as const) {
    for (const day of [undefined, 'numeric'] as const) {
      const style = { month, day, calendar: 'gregory', timeZone: 'UTC' };
      const formatter = new Intl.DateTimeFormat(language, style);
      for (let index = 0; index < 12; index++) {
        const words = wordsIn(
          fold(formatter.format(Date.UTC(2001, index, 15))),
        );
        const [name = ''] = words.sort((a, b) => b.length - a.length);
        names.set(name, index);
      }
    }
  }
  return names;
});

/**
 * The names of the language that reads most of these lists of words. One language
 * holds for a whole file, as "listopada" is November in Polish and October in Croatian.
 */
export function monthNamesFor(wordLists: string[][]): MonthNames {
  let best = { names: new Map<string, number>(), count: 0 };
  // Undefined is the device's own.
  for (const language of ['en', undefined, ...LANGUAGES]) {
    if (best.count === wordLists.length) {
      break;
    }
    const names = monthNamesIn(language);
    const count = wordLists.filter(words =>
      words.some(word => names.has(word)),
    ).length;
    best = count > best.count ? { names, count } : best;
  }
  return best.names;
}
