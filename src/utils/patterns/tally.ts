import type { LeafCounts } from '@/types/emotion';
import type { Tag } from '@/types/journal';
import type { Balance, EntryFacts, Factor } from '@/types/patterns';
import type { DateRange, LocalMonth, PartOfDay } from '@/types/time';
import { isPleasant } from '@/utils/emotions/sides';
import { monthOf } from '@/utils/time/calendar';
import { partOfDayAt } from '@/utils/time/partOfDay';
import { dayNumberOf } from '@/utils/time/ranges';
import { weekdayOf } from '@/utils/time/weeks';
import { PART_OF_DAY_FACTORS, WEEKDAY_FACTORS } from './factors';

/** Some of a month's entries, counted by leaf and by day. */
export interface Group extends Balance {
  leaves: LeafCounts;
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
  leaves: {},
  days: new Map(),
});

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
    add: entries => entries.forEach(countEntry),
  };

  function countEntry({ date, time, emotionId, tagIds }: EntryFacts): void {
    const month = monthOf(date);
    const dayNumber = dayNumberOf(date);
    const weekday = weekdayOf(date);
    const part = partOfDayAt(time);
    const pleasant = Number(isPleasant(emotionId));

    const countIn = (groups: GroupsByMonth): void => {
      const group = valueAt(groups, month, emptyGroup);
      countLeaf(group.leaves, emotionId);
      for (const sum of [group, valueAt(group.days, dayNumber, noEntries)]) {
        sum.count += 1;
        sum.pleasant += pleasant;
      }
    };

    countIn(tally.all);
    for (const factor of [
      WEEKDAY_FACTORS[weekday],
      part && PART_OF_DAY_FACTORS.get(part),
      ...tagIds.map(id => tagFactors.get(id)),
    ]) {
      if (factor) {
        countIn(valueAt(tally.byFactor, factor, noMonths));
      }
    }

    const column = columns.find(({ to }) => date <= to) as DateRange;
    countLeaf(valueAt(tally.byColumn, column, noLeaves), emotionId);
    if (part) {
      const key = `${part} ${weekday}` as const;
      countLeaf(valueAt(tally.byTimeOfWeek, key, noLeaves), emotionId);
    }
  }

  return tally;
}
