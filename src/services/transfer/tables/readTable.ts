import type {
  DateOrder,
  OrderQuestion,
  Progress,
  TableChoices,
} from '@/types/import';
import { RuleError } from '@/utils/errors';
import { fold } from '@/utils/text/fold';
import { clipped, quoted } from '../refusals';
import { collectRows, type SourceRows } from '../rows/collectRows';
import { memoize } from '../rows/memoize';
import { readClock, splitClock, startOfSpan } from '../rows/readClock';
import { orderOf, readDays } from '../rows/readDates';
import { spreadsheet } from '../sources/spreadsheet';
import type { Cell, LeaveBehind, Moment, SourceRow } from '../sources/types';
import type { Layout } from './findLayout';
import { columnKey } from './guessColumns';
import type { TableRow } from './parseTable';

/** A CSV file's layout, and the rows below its header. */
export interface Table extends Layout {
  rows: TableRow[];
}

export interface TableReader {
  /** Null unless the user has to say which order the dates have. */
  question: OrderQuestion | null;
  readRows(onProgress?: Progress): Promise<SourceRows>;
}

export function columnName(header: string[], column: number): string {
  return clipped(header[column]?.trim() || `Column ${column + 1}`);
}

/** The index of each column that the source reads. */
function columnsOf(
  { source, header }: Layout,
  choices: TableChoices,
): Map<string, unknown> {
  if (source === spreadsheet) {
    return new Map(Object.entries(choices));
  }
  const keys = header.map(columnKey);
  const known = keys.filter(
    key => source.needs.includes(key) || source.knows?.test(key),
  );
  return new Map(known.map(key => [key, keys.indexOf(key)]));
}

function checkShape({ cells, isUnclosed }: TableRow, header: string[]): void {
  if (isUnclosed) {
    throw new RuleError(
      'A quotation mark is left open, so this row is cut off or runs into the next',
    );
  }
  if (cells.slice(header.length).some(cell => cell.trim())) {
    throw new RuleError('It has more values than the table has columns');
  }
}

function whyNoDate(written: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(written)) {
    return `${quoted(written)} is a number. Format the column as dates, and save the file again`;
  }
  return written ? `${quoted(written)} is not a date` : 'It has no date';
}

/** Reads a table's dates, as a whole, and then its rows. */
export function tableReader(table: Table, choices: TableChoices): TableReader {
  const { source, header, rows } = table;
  const columns = columnsOf(table, choices);
  const used = [...columns.values()];
  const unused = [...header.keys()].filter(column => !used.includes(column));
  const cellOf =
    ({ cells }: TableRow): Cell =>
    name =>
      cells[Number(columns.get(name))] ?? '';

  const partsOf = memoize((date: string) => splitClock(fold(date)));
  const clockOf = memoize((time: string) => readClock(fold(time)));
  const dates = [...new Set(rows.map(row => source.date(cellOf(row))))];
  const days = readDays(dates.map(date => partsOf(date)[0]));
  const certainOrder = orderOf([...days.values()]);
  const order: DateOrder = certainOrder ?? choices.order ?? 'dayFirst';

  function momentOf(cell: Cell): Moment {
    const written = source.date(cell);
    const [day, clock] = partsOf(written);
    const date = days.get(day)?.[order];
    if (!date) {
      throw new RuleError(whyNoDate(written.trim()));
    }
    const time = source.time?.(cell).trim();
    return { date, ...clockOf(time ? startOfSpan(time) : clock) };
  }

  function read(row: TableRow, leaveBehind: LeaveBehind): SourceRow | null {
    // Files that were joined together repeat their header.
    if (row.cells.every((cell, n) => cell.trim() === header[n]?.trim())) {
      return null;
    }
    checkShape(row, header);
    unused
      .filter(column => row.cells[column]?.trim())
      .forEach(column => leaveBehind(columnName(header, column)));
    const cell = cellOf(row);
    return Object.assign(momentOf(cell), source.read(cell));
  }

  const questions = (certainOrder ? [] : dates).flatMap(written => {
    const day = days.get(partsOf(written)[0]);
    return day && day.dayFirst !== day.monthFirst
      ? { written: written.trim(), ...day }
      : [];
  });
  return {
    question:
      questions.find(day => day.dayFirst && day.monthFirst) ??
      questions[0] ??
      null,
    readRows: onProgress =>
      collectRows(
        {
          app: source.app,
          records: rows,
          read,
          placeOf: row => `Line ${row.line}`,
        },
        onProgress,
      ),
  };
}
