import type { ImportPreview } from '@/types/import';
import { yearOf } from '@/utils/time/calendar';
import { countEntries, countOf, formatDate } from '@/utils/time/format';
import { listOf } from './listOf';

function between(from: string | number, to: string | number): string {
  return from === to ? `${from}` : `${from} to ${to}`;
}

/** "1,412 entries · 2022 to 2026". */
export function describeSize({ entryCount, span }: ImportPreview): string {
  return span
    ? `${countEntries(entryCount)} · ${between(yearOf(span.from), yearOf(span.to))}`
    : 'Nothing new';
}

/** What will and what will not come along, a sentence each. */
export function describePreview(preview: ImportPreview): string[] {
  const {
    span,
    entryCount,
    knownCount,
    newTagCount,
    longNoteCount,
    leftBehind,
  } = preview;
  const sentences = [
    span !== null &&
      `${countEntries(entryCount)} to add, from ${between(formatDate(span.from, 'short'), formatDate(span.to, 'short'))}.`,
    knownCount > 0 &&
      `${countOf(knownCount, 'entry is', 'entries are')} in your journal already, and will not change.`,
    newTagCount > 0 &&
      `${countOf(newTagCount, 'activity becomes a tag', 'activities become tags')}.`,
    longNoteCount > 0 &&
      `${countOf(longNoteCount, 'long note goes', 'long notes go')} on in further entries.`,
    leftBehind.length > 0 && `What stays behind: ${listOf(leftBehind, 12)}.`,
  ];
  return sentences.filter(sentence => sentence !== false);
}
