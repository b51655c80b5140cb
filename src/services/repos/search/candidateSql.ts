import { isWithin } from './matchSql';
import type { Bind, Condition, Range } from './types';

/** Past these, one more look-up costs more than it narrows. */
const MOST_TRIGRAMS = 8;
const MOST_LISTS = 12;

/** Each run of three characters. A shorter text has none. */
function trigramsOf(text: string): string[] {
  const letters = [...text];
  return letters.slice(2).map((_, at) => letters.slice(at, at + 3).join(''));
}

/** An FTS5 query. Neighbouring runs overlap, so every other one is enough. In quotes, nothing is syntax. */
function hasAll(trigrams: string[]): string {
  const step = Math.max(2, Math.ceil(trigrams.length / MOST_TRIGRAMS));
  return trigrams
    .filter((_, index) => index % step === 0 || index === trigrams.length - 1)
    .map(trigram => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

/** How many lists, from the indexes, hold between them every entry that may meet a condition. */
function countLists({
  text,
  tagIds = [],
  leafIds = [],
  dates,
}: Condition): number {
  if (text && trigramsOf(text).length === 0) {
    return Infinity;
  }
  return [text, dates, ...tagIds, ...leafIds].filter(Boolean).length;
}

/**
 * Selects, in the order of reading, the positions of the entries that may
 * match. Every index lists entries in time order, so SQLite merges the lists as
 * it goes, and reads no further than it is asked to.
 */
export function selectCandidates(
  conditions: Condition[],
  range: Range,
  bind: Bind,
): string {
  const inRange = isWithin(range, bind);
  const from = (table: string, test: string): string =>
    `SELECT position FROM ${table} WHERE ${test} AND position ${inRange}`;
  const withTexts = (texts: string[]): string =>
    `SELECT rowid AS position FROM note_index(${bind(hasAll(texts.flatMap(trigramsOf)))})
      WHERE rowid ${inRange}`;
  const listsOf = ({
    text,
    tagIds = [],
    leafIds = [],
    dates,
  }: Condition): string[] => [
    ...(text ? [withTexts([text])] : []),
    ...(dates ? [from('entries', `position ${isWithin(dates, bind)}`)] : []),
    ...tagIds.map(id => from('entry_tags', `tag_id = ${bind(id)}`)),
    ...leafIds.map(id => from('entries', `emotion_id = ${bind(id)}`)),
  ];

  // A compound SELECT has no brackets, so only its first term can be a union.
  const [narrowest] = conditions
    .filter(each => countLists(each) > 1 && countLists(each) <= MOST_LISTS)
    .sort((a, b) => countLists(a) - countLists(b));
  const simple = conditions.filter(each => countLists(each) === 1);
  const texts = simple.flatMap(({ text }) => text ?? []);
  const terms = [
    ...(narrowest ? [listsOf(narrowest).join(' UNION ')] : []),
    ...(texts.length > 0 ? [withTexts(texts)] : []),
    ...simple
      .filter(({ text }) => !text)
      .slice(0, MOST_LISTS)
      .flatMap(listsOf),
  ];
  return `${terms.join(' INTERSECT ') || from('entries', 'true')}
    ORDER BY 1 ${range.direction === 'older' ? 'DESC' : 'ASC'}`;
}
