import type { Database } from '@/services/db/types';
import type { Journal } from '@/services/journal/types';
import { boundsOf, type PositionBounds } from '@/services/repos/position';
import type { Direction, Range } from '@/services/repos/search/types';
import {
  searchRepo,
  type Batch,
  type CountedField,
  type Match,
} from '@/services/repos/SearchRepo';
import { summaryRepo } from '@/services/repos/SummaryRepo';
import type { SearchQuery } from '@/types/search';
import { mixOf } from '@/utils/emotions/catalogue';
import { isWholeHistory } from '@/utils/search/searchQuery';
import { criteriaOf } from './criteria';
import { cacheFoldedTags } from './foldedTags';
import type { Cursor, PageOptions, Search, SearchPage } from './types';

export type * from './types';

/** About two screens of entries. */
const PAGE_SIZE = 20;

function cursorAfter(position: number, direction: Direction): Cursor {
  return { direction, position: position + (direction === 'older' ? -1 : 1) };
}

function rangeFrom(
  { direction, position }: Cursor,
  { first, last }: PositionBounds,
): Range {
  return direction === 'older'
    ? { direction, first, last: Math.min(last, position) }
    : { direction, first: Math.max(first, position), last };
}

/** Reads a range one batch after another, so that other reads and writes get their turn between. */
async function readInBatches<Item>(
  whole: Range,
  signal: AbortSignal | undefined,
  read: (range: Range) => Promise<Batch<Item>>,
  onItem: (item: Item) => void,
): Promise<void> {
  let range = whole;
  while (!signal?.aborted) {
    const { items, cutAt } = await read(range);
    items.forEach(onItem);
    if (cutAt === null) {
      return;
    }
    range = rangeFrom(cursorAfter(cutAt, range.direction), range);
  }
  throw new Error('The search was abandoned');
}

export function createSearch({
  db,
  journal,
}: {
  db: Database;
  journal: Journal;
}): Search {
  const repo = searchRepo(db);
  const readTags = cacheFoldedTags(journal);

  async function page(
    query: SearchQuery,
    { start = null, limit = PAGE_SIZE, signal }: PageOptions = {},
  ): Promise<SearchPage> {
    const cursor: Cursor =
      start === null || typeof start === 'string'
        ? {
            direction: 'older',
            position: boundsOf({ from: null, to: start }).last,
          }
        : start;
    const criteria = await criteriaOf(query, readTags);

    const matches: Match[] = [];
    await readInBatches(
      rangeFrom(cursor, boundsOf(query)),
      signal,
      range => repo.matches(criteria, range, limit - matches.length),
      match => matches.push(match),
    );

    const entries = matches.flatMap(({ entry }) => entry ?? []);
    const last = matches[limit - 1];
    const onward = last ? cursorAfter(last.position, cursor.direction) : null;
    if (cursor.direction === 'newer') {
      const older = cursorAfter(cursor.position, 'older');
      return { entries: entries.reverse(), older, newer: onward };
    }
    const newer = start === null ? null : cursorAfter(cursor.position, 'newer');
    return typeof start === 'string' && entries.length === 0
      ? {
          ...(await page(query, { start: newer, limit: 1, signal })),
          older: null,
        }
      : { entries, older: onward, newer };
  }

  /** How many of the matches have each value of a field. */
  async function countBy(
    field: CountedField,
    query: SearchQuery,
    signal?: AbortSignal,
  ): Promise<Record<string, number>> {
    const criteria = await criteriaOf(query, readTags);
    const counts: Record<string, number> = {};
    await readInBatches(
      { ...boundsOf(query), direction: 'newer' },
      signal,
      range => repo.values(field, criteria, range),
      value => (counts[value] = (counts[value] ?? 0) + 1),
    );
    return counts;
  }

  return {
    page,

    async summary(query, signal) {
      const mix = mixOf(
        await (isWholeHistory(query)
          ? summaryRepo(db).leafCounts()
          : countBy('leaf', query, signal)),
      );
      return { count: mix.reduce((sum, { count }) => sum + count, 0), mix };
    },

    months: async (query, signal) =>
      Object.keys(await countBy('month', query, signal)).sort(),
  };
}
