import type { DateRange, LocalMonth } from '@/types/time';
import { fold } from '@/utils/text/fold';
import {
  isLocalDate,
  monthRange,
  monthsOf,
  yearRange,
} from '@/utils/time/calendar';
import { formatDate } from '@/utils/time/format';
import { overlap } from '@/utils/time/ranges';

const ENGLISH_MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/** The fewest letters of its name that stand for a month. */
const SHORTEST_NAME = 3;

const YEAR = /^[1-9]\d{3}$/;
const DAY = /^(\d\d?)(st|nd|rd|th)?$/;

/** The days of `2026`, `2026-03` or `2026-03-14`. */
function datesInDigits(text: string): DateRange | null {
  if (YEAR.test(text)) {
    return yearRange(Number(text));
  }
  if (isLocalDate(text)) {
    return { from: text, to: text };
  }
  return isLocalDate(`${text}-01`) ? monthRange(text) : null;
}

/** The one month whose name starts with a word, in English or else in the device's language. */
function monthNamed(word: string, year: number): LocalMonth | undefined {
  if (word.length < SHORTEST_NAME) {
    return undefined;
  }
  const months = monthsOf(year);
  const inEnglish = ENGLISH_MONTHS.findIndex(name => name.startsWith(word));
  if (inEnglish !== -1) {
    return months[inEnglish];
  }
  const named = months.filter(month =>
    ` ${fold(formatDate(month, 'month'))}`.includes(` ${word}`),
  );
  return named.length === 1 ? named[0] : undefined;
}

/**
 * The days that each keyword stands for, or null. A month's name counts beside
 * a year, and a day's number beside both: `mar 2026`, `14 March 2026`,
 * `March 14, 2026`.
 */
export function datesOfKeywords(
  keywords: readonly string[],
): (DateRange | null)[] {
  const words = keywords.map(keyword => keyword.replace(/[.,]$/, ''));
  const dates = keywords.map(keyword =>
    keyword.includes(' ') ? datesOfPhrase(keyword) : datesInDigits(keyword),
  );
  const isDay = (at: number): boolean => DAY.test(words[at] ?? '');

  words.forEach((word, at) => {
    const year = [words[isDay(at + 1) ? at + 2 : at + 1], words[at - 1]].find(
      other => YEAR.test(other ?? ''),
    );
    const month = year && monthNamed(word, Number(year));
    if (month) {
      dates[at] = monthRange(month);
      for (const dayAt of [at - 1, at + 1].filter(isDay)) {
        const day = words[dayAt]?.replace(DAY, '$1').padStart(2, '0');
        dates[dayAt] = datesInDigits(`${month}-${day}`);
      }
    }
  });
  return dates;
}

/** The days that all the words of a phrase stand for, if it is nothing but a date. */
function datesOfPhrase(phrase: string): DateRange | null {
  return datesOfKeywords(phrase.split(' ')).reduce(
    (a, b) => a && b && overlap(a, b),
  );
}
