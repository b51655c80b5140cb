import type { LeafCounts } from '@/types/emotion';
import type { Tag } from '@/types/journal';
import type { Balance, EntryFacts, Factor } from '@/types/patterns';
import type { DateRange, LocalDate, LocalMonth, PartOfDay } from '@/types/time';
import { LEAVES } from '@/utils/emotions/catalogue';
import { isPleasant } from '@/utils/emotions/sides';
import { monthOf } from '@/utils/time/calendar';
import { partOfDayAt } from '@/utils/time/partOfDay';
import { dayNumberOf } from '@/utils/time/ranges';
import { weekdayOf } from '@/utils/time/weeks';
import { PART_OF_DAY_FACTORS, WEEKDAY_FACTORS } from './factors';

/** Some of a month's entries, counted by leaf and by day. */
export interface Group extends Balance {
  /** In the order of `LEAVES`. */
  leaves: number[];
  /** By day number, in order. */
  days: Map<number, Balance>;
}

/** In time order. A month without such entries is absent. */
export type GroupsByMonth = Map<LocalMonth, Group>;

/** Running counts of a period's entries. The entries themselves are not kept. */
export interface Tally {
  all: GroupsByMonth;
  byFactor: Map<Factor, GroupsByMonth>;
  byColumn: Map<DateRange, LeafCounts>;
  byTimeOfWeek: Map<`${PartOfDay} ${number}`, LeafCounts>;
  /** Counts the next entries. They come in time order. */
  add(entries: EntryFacts[]): void;
}

/** The value under a key, which `create` makes the first time. */
function valueAt<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = create();
    map.set(key, value);
  }
  return value;
}

const noLeaves = (): LeafCounts => ({});
const noEntries = (): Balance => ({ count: 0, pleasant: 0 });
const noMonths = (): GroupsByMonth => new Map();
const emptyGroup = (): Group => ({
  count: 0,
  pleasant: 0,
  leaves: Array(LEAVES.length).fill(0),
  days: new Map(),
});

const LEAF_INDEXES = new Map(LEAVES.map(({ id }, index) => [id, index]));

/** The leaves of several groups, added up. */
export function addLeaves(groups: Iterable<Group>): LeafCounts {
  const sums = LEAVES.map(() => 0);
  for (const { leaves } of groups) {
    leaves.forEach((count, index) => (sums[index]! += count));
  }
  return Object.fromEntries(LEAVES.map(({ id }, index) => [id, sums[index]!]));
}

function countLeaf(leaves: LeafCounts, leafId: string): void {
  leaves[leafId] = (leaves[leafId] ?? 0) + 1;
}

/** `columns` are those of "Over time", which cover the period from end to end. */
export function createTally(
  columns: DateRange[],
  tags: Pick<Tag, 'id' | 'name'>[],
): Tally {
  const tagFactors = new Map<string, Factor>(
    tags.map(({ id, name }) => [id, { kind: 'tag', id, name }]),
  );
  const tally: Tally = {
    all: new Map(),
    byFactor: new Map(),
    byColumn: new Map(),
    byTimeOfWeek: new Map(),
    add(entries) {
      let start = 0;
      entries.forEach(({ date }, index) => {
        if (entries[index + 1]?.date !== date) {
          countDay(date, entries.slice(start, index + 1));
          start = index + 1;
        }
      });
    },
  };

  const groupsOf = (factor?: Factor): GroupsByMonth | undefined =>
    factor ? valueAt(tally.byFactor, factor, noMonths) : undefined;

  function countDay(date: LocalDate, entries: EntryFacts[]): void {
    const month = monthOf(date);
    const dayNumber = dayNumberOf(date);
    const weekday = weekdayOf(date);
    const column = columns.find(({ to }) => date <= to) as DateRange;

    function countIn(
      groups: GroupsByMonth | undefined,
      leaf: number,
      pleasant: number,
    ): void {
      if (groups) {
        const group = valueAt(groups, month, emptyGroup);
        const day = valueAt(group.days, dayNumber, noEntries);
        group.leaves[leaf]! += 1;
        group.count += 1;
        group.pleasant += pleasant;
        day.count += 1;
        day.pleasant += pleasant;
      }
    }

    entries.forEach(({ time, emotionId, tagIds }) => {
      const leaf = LEAF_INDEXES.get(emotionId) as number;
      const pleasant = Number(isPleasant(emotionId));
      const part = partOfDayAt(time);
      countIn(tally.all, leaf, pleasant);
      countIn(groupsOf(WEEKDAY_FACTORS[weekday]), leaf, pleasant);
      tagIds.forEach(id =>
        countIn(groupsOf(tagFactors.get(id)), leaf, pleasant),
      );
      countLeaf(valueAt(tally.byColumn, column, noLeaves), emotionId);
      if (part) {
        const key = `${part} ${weekday}` as const;
        countIn(groupsOf(PART_OF_DAY_FACTORS.get(part)), leaf, pleasant);
        countLeaf(valueAt(tally.byTimeOfWeek, key, noLeaves), emotionId);
      }
    });
  }

  return tally;
}
