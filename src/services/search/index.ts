import type { Database } from '@/services/db/types';
import type { Journal } from '@/services/journal/types';
import { boundsOf, type PositionBounds } from '@/services/repos/position';
import {
  searchRepo,
  type Match,
  type Slice,
} from '@/services/repos/SearchRepo';
import type { Condition, Direction, Stretch } from '@/services/repos/searchSql';
import { summaryRepo } from '@/services/repos/SummaryRepo';
import type { LeafCounts } from '@/types/emotion';
import type { SearchQuery } from '@/types/search';
import { mixOf } from '@/utils/emotions/catalogue';
import { conditionsOf } from './conditions';
import { rememberTagNames } from './tagNames';
import type { Cursor, PageOptions, Search, SearchPage } from './types';

export type * from './types';

/** About two screens of entries. */
const PAGE_SIZE = 20;

/** A few milliseconds of the database's time. */
const LARGEST_SLICE = 2000;

function beyond(position: number, direction: Direction): Cursor {
  return { direction, position: position + (direction === 'older' ? -1 : 1) };
}

function stretchFrom(
  { direction, position }: Cursor,
  { first, last }: PositionBounds,
): Stretch {
  return direction === 'older'
    ? { direction, first, last: Math.min(last, position) }
    : { direction, first: Math.max(first, position), last };
}

export function createSearch({
  db,
  journal,
}: {
  db: Database;
  journal: Journal;
}): Search {
  const repo = searchRepo(db);
  const tags = rememberTagNames(journal);

  /** Hands ever larger slices to `visit`, until it has had enough or they run out. */
  async function walk(
    conditions: Condition[],
    whole: Stretch,
    { size, signal }: { size: number; signal?: AbortSignal },
    visit: (slice: Slice) => Promise<'enough' | 'more'>,
  ): Promise<void> {
    let stretch = whole;
    while (!signal?.aborted) {
      const slice = await repo.nextSlice(conditions, stretch, size);
      if (signal?.aborted) {
        break;
      }
      if (
        slice.size === 0 ||
        (await visit(slice)) === 'enough' ||
        slice.size < size
      ) {
        return;
      }
      stretch = stretchFrom(beyond(slice.reach, stretch.direction), stretch);
      size = Math.min(size * 4, LARGEST_SLICE);
    }
    throw new Error('The search was abandoned');
  }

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
    const conditions = await conditionsOf(query, tags);

    const matches: Match[] = [];
    await walk(
      conditions,
      stretchFrom(cursor, boundsOf(query)),
      { size: Math.min(limit * 2, LARGEST_SLICE), signal },
      async slice => {
        const wanted = limit - matches.length;
        matches.push(...(await repo.matches(conditions, slice, wanted)));
        return matches.length < limit ? 'more' : 'enough';
      },
    );

    const entries = matches.map(({ entry }) => entry);
    const last = matches[limit - 1];
    const onward = last ? beyond(last.position, cursor.direction) : null;
    if (cursor.direction === 'newer') {
      const older = beyond(cursor.position, 'older');
      return { entries: entries.reverse(), older, newer: onward };
    }
    const newer = start === null ? null : beyond(cursor.position, 'newer');
    return typeof start === 'string' && entries.length === 0
      ? {
          ...(await page(query, { start: newer, limit: 1, signal })),
          older: null,
        }
      : { entries, older: onward, newer };
  }

  async function countLeaves(
    query: SearchQuery,
    signal?: AbortSignal,
  ): Promise<LeafCounts> {
    const conditions = await conditionsOf(query, tags);
    if (conditions.length === 0 && !query.from && !query.to) {
      return summaryRepo(db).leafCounts();
    }
    const counts: LeafCounts = {};
    await walk(
      conditions,
      { ...boundsOf(query), direction: 'newer' },
      { size: LARGEST_SLICE, signal },
      async slice => {
        for (const { leafId, count } of await repo.tally(conditions, slice)) {
          counts[leafId] = (counts[leafId] ?? 0) + count;
        }
        return 'more';
      },
    );
    return counts;
  }

  return {
    page,
    async summary(query, signal) {
      const mix = mixOf(await countLeaves(query, signal));
      return { count: mix.reduce((sum, { count }) => sum + count, 0), mix };
    },
  };
}
