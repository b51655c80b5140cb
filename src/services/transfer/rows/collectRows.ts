import * as z from 'zod/mini';
import { EARLIEST_DATE } from '@/constants/limits';
import type { Progress, UnreadableRow } from '@/types/import';
import type { Stamp } from '@/types/time';
import { RuleError } from '@/utils/errors';
import { isLocalDate, yearOf } from '@/utils/time/calendar';
import { countOf } from '@/utils/time/format';
import { today } from '@/utils/time/stamps';
import { forEachPaced } from '../forEachPaced';
import { checkLimit, quoted } from '../refusals';
import type { LeaveBehind, SourceApp, SourceRow } from '../sources/types';
import { hasName } from './names';
import { stampMaker } from './stampMaker';

export interface PlacedRow extends SourceRow {
  stamp: Stamp;
}

/** Another app's file, read. */
export interface SourceRows {
  app: SourceApp;
  /** The oldest first. */
  rows: PlacedRow[];
  unreadable: UnreadableRow[];
  /** What is not imported: "3 photos", "Weather". */
  leftBehind: string[];
}

export interface RecordList<Item> {
  app: SourceApp;
  records: Item[];
  read(record: Item, leaveBehind: LeaveBehind): SourceRow | null;
  /** Where a record is in its file: "Line 7". */
  placeOf(record: Item, index: number): string;
}

function causeOf(error: unknown): string {
  if (error instanceof RuleError) {
    return error.message;
  }
  if (error instanceof z.core.$ZodError) {
    const field = error.issues[0]?.path[0];
    return field
      ? `${quoted(field)} is missing or cannot be read`
      : 'It is not an entry';
  }
  throw error;
}

/** Gives a function that finds a row's exact time. It throws for a row that can make no entry. */
function rowPlacer(): (row: SourceRow) => PlacedRow {
  const stampOf = stampMaker();
  const [now, thisDay] = [Date.now(), today()];
  return row => {
    if (!isLocalDate(row.date)) {
      throw new RuleError(`${quoted(row.date)} is not a date`);
    }
    if (row.date < EARLIEST_DATE) {
      throw new RuleError(`${row.date} is before ${yearOf(EARLIEST_DATE)}`);
    }
    const stamp = row.stamp ?? stampOf(row);
    if (row.time ? Date.parse(stamp) > now : row.date > thisDay) {
      throw new RuleError(
        `${`${row.date} ${row.time ?? ''}`.trim()} is in the future`,
      );
    }
    if (!row.moods.some(hasName)) {
      throw new RuleError('It has no mood');
    }
    return Object.assign(row, { stamp });
  };
}

/** Rows of one minute keep the order that the file has them in, read from its old end. */
function oldestFirst(rows: PlacedRow[], app: SourceApp): PlacedRow[] {
  const wallOf = (row?: SourceRow): string => `${row?.date}${row?.time ?? ''}`;
  const [first, last] = [wallOf(rows[0]), wallOf(rows.at(-1))];
  const isNewestFirst = first === last ? app.isNewestFirst : first > last;
  return isNewestFirst ? rows.reverse() : rows;
}

/** Reads every record. One that cannot be read is listed, unless none can, which refuses the file. */
export async function collectRows<Item>(
  { app, records, read, placeOf }: RecordList<Item>,
  onProgress?: Progress,
): Promise<SourceRows> {
  checkLimit('rows', records.length);
  const place = rowPlacer();
  const rows: PlacedRow[] = [];
  const unreadable: UnreadableRow[] = [];
  const counted = new Map<string, number>();
  const named = new Set<string>();

  const leaveBehind: LeaveBehind = (thing, count) => {
    if (count === undefined) {
      named.add(thing);
    } else if (count > 0) {
      counted.set(thing, (counted.get(thing) ?? 0) + count);
    }
  };
  const collect = (record: Item, index: number): void => {
    try {
      const row = read(record, leaveBehind);
      if (row) {
        rows.push(place(row));
      }
    } catch (error) {
      unreadable.push({ place: placeOf(record, index), cause: causeOf(error) });
    }
  };
  await forEachPaced(records, collect, onProgress);

  if (rows.length === 0) {
    const [first] = unreadable;
    throw new RuleError(
      first
        ? `No row of this file could be read. ${first.place}: ${first.cause}.`
        : 'This file has no entries.',
    );
  }
  const amounts = [...counted].map(([thing, count]) => countOf(count, thing));
  return {
    app,
    rows: oldestFirst(rows, app),
    unreadable,
    leftBehind: [...amounts, ...named],
  };
}
