import type { PositionBounds } from '../position';
import { isWithin } from './matchSql';
import type { Bind, Condition, Criteria, Range } from './types';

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

/** The conditions that the indexes are asked about. A compound SELECT has no brackets, so only the first can have several lists. */
function indexedConditions(conditions: Condition[]): Condition[] {
  const withSeveralLists = conditions
    .filter(each => countLists(each) > 1 && countLists(each) <= MOST_LISTS)
    .sort((a, b) => countLists(a) - countLists(b));
  const withOneList = conditions.filter(each => countLists(each) === 1);
  return [...withSeveralLists.slice(0, 1), ...withOneList.slice(0, MOST_LISTS)];
}

/** Whether the indexes answer all of a search, so that nearly every candidate is a match. */
export function isFullyIndexed(criteria: Criteria): boolean {
  const { conditions, withoutTagIds, months, weekdays, partsOfDay } = criteria;
  return (
    indexedConditions(conditions).length === conditions.length &&
    [withoutTagIds, months, weekdays, partsOfDay].flat().length === 0
  );
}

function overlapOf(a: PositionBounds, b: PositionBounds): PositionBounds {
  return { first: Math.max(a.first, b.first), last: Math.min(a.last, b.last) };
}

/**
 * Selects the rows of `entries` that may match, in the order of reading. Every
 * index lists entries in time order, so SQLite merges the lists as it goes, and
 * reads no further than it is asked to.
 */
export function selectCandidates(
  conditions: Condition[],
  range: Range,
  limitClause: string,
  bind: Bind,
): string {
  const from = (
    table: string,
    test: string,
    bounds: PositionBounds = range,
  ): string =>
    `SELECT position FROM ${table} WHERE ${test} AND position ${isWithin(bounds, bind)}`;
  const withTexts = (texts: string[]): string =>
    `SELECT rowid AS position FROM note_index(${bind(hasAll(texts.flatMap(trigramsOf)))})
      WHERE rowid ${isWithin(range, bind)}`;
  const unionOf = ({
    text,
    tagIds = [],
    leafIds = [],
    dates,
  }: Condition): string =>
    [
      text && withTexts([text]),
      dates && from('entries', 'true', overlapOf(dates, range)),
      ...tagIds.map(id => from('entry_tags', `tag_id = ${bind(id)}`)),
      ...leafIds.map(id => from('entries', `emotion_id = ${bind(id)}`)),
    ]
      .filter(Boolean)
      .join(' UNION ');

  // Words that only a text can hold share one look-up, as FTS5 intersects them faster.
  const terms: string[] = [];
  const texts: string[] = [];
  for (const condition of indexedConditions(conditions)) {
    if (condition.text && countLists(condition) === 1) {
      texts.push(condition.text);
    } else {
      terms.push(unionOf(condition));
    }
  }
  if (texts.length > 0) {
    terms.push(withTexts(texts));
  }

  const inOrder = `ORDER BY position ${range.direction === 'older' ? 'DESC' : 'ASC'} ${limitClause}`;
  return terms.length > 0
    ? `SELECT entries.* FROM (${terms.join(' INTERSECT ')} ${inOrder}) CROSS JOIN entries USING (position)`
    : `SELECT * FROM entries WHERE position ${isWithin(range, bind)} ${inOrder}`;
}
