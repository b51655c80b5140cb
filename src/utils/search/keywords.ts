import type { DateRange } from '@/types/time';
import { isLocalDate, monthRange } from '@/utils/time/calendar';
import { fold } from '@/utils/text/fold';

/**
 * The folded words and quoted phrases of a query, each once. Nothing but a
 * pair of double quotes has a meaning of its own.
 */
export function parseKeywords(text: string): string[] {
  const keywords = fold(text)
    .split(/"([^"]*)"/)
    .flatMap((part, index) => (index % 2 ? part.trim() : part.split(' ')));
  return [...new Set(keywords)].filter(Boolean);
}

/** The days that `2026-03` or `2026-03-14` stands for. */
export function datesNamedBy(keyword: string): DateRange | null {
  if (isLocalDate(keyword)) {
    return { from: keyword, to: keyword };
  }
  return isLocalDate(`${keyword}-01`) ? monthRange(keyword) : null;
}
