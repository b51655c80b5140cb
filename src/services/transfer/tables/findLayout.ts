import { RuleError } from '@/utils/errors';
import { NOT_A_JOURNAL, NOT_UNICODE } from '../refusals';
import { TABLE_SOURCES } from '../sources';
import { spreadsheet } from '../sources/spreadsheet';
import type { TableSource } from '../sources/types';
import { columnKey, dateSpotter, rolesByName } from './guessColumns';
import { firstRows, withPlainLineEnds } from './parseTable';

/** How a CSV file is laid out. */
export interface Layout {
  source: TableSource;
  delimiter: string;
  /** The columns' names, which are blank if the file has no header. */
  header: string[];
  /** How many rows that are not empty stand above the first entry. */
  rowsAbove: number;
}

const DELIMITERS = ['\t', ';', ',', '|'];
const ROWS_LOOKED_AT = 50;
const MOST_COLUMNS = 1000;

/** A layout, and how well it fits beside those of other delimiters. */
type Candidate = Omit<Layout, 'delimiter'> & { fit: number };

function byAppsHeader(rows: string[][]): Candidate[] {
  return rows.flatMap((header, n) => {
    const keys = header.map(columnKey);
    return TABLE_SOURCES.filter(({ needs }) =>
      needs.every(key => keys.includes(key)),
    ).map(source => ({ source, header, rowsAbove: n + 1, fit: -n }));
  });
}

/** A title may name a date and a mood too, so the row that names the most roles wins, or else the last. */
function byNamedColumns(rows: string[][]): Candidate[] {
  const isDate = dateSpotter(rows);
  const candidates: Candidate[] = [];
  for (const [n, header] of rows.entries()) {
    const roles = rolesByName(header);
    if (header.some(isDate)) {
      if (candidates.length > 0) {
        break;
      }
    } else if ('date' in roles && 'mood' in roles) {
      const fit = Object.keys(roles).length + n / ROWS_LOOKED_AT;
      candidates.push({ source: spreadsheet, header, rowsAbove: n + 1, fit });
    }
  }
  return candidates;
}

/** The entries start at the first row that has a date. The row above it is the header, unless it is a title. */
function byDatedRows(rows: string[][]): Candidate[] {
  const isDate = dateSpotter(rows);
  const hasSeveral = (cells: string[]): boolean =>
    cells.filter(Boolean).length > 1;
  const dated = rows.filter(cells => hasSeveral(cells) && cells.some(isDate));
  const [first] = dated;
  if (!first || dated.length < rows.length / 4) {
    return [];
  }
  const rowsAbove = rows.indexOf(first);
  const above = rows[rowsAbove - 1] ?? [];
  const width = Math.max(...dated.map(cells => cells.length));
  const header = hasSeveral(above) ? above : Array<string>(width).fill('');
  const fit = rows.filter(cells => cells.length === first.length).length;
  return [{ source: spreadsheet, header, rowsAbove, fit }];
}

/** Recognises a table by the start of its text. What is no journal is a `RuleError`. */
export function findLayout(head: string): Layout {
  const text = withPlainLineEnds(head);
  const readings = DELIMITERS.map(delimiter => ({
    delimiter,
    rows: firstRows(text, delimiter, ROWS_LOOKED_AT),
  })).filter(({ rows }) => rows.every(cells => cells.length <= MOST_COLUMNS));

  for (const find of [byAppsHeader, byNamedColumns, byDatedRows]) {
    const [best] = readings
      .flatMap(({ delimiter, rows }) =>
        find(rows).map(found => ({ ...found, delimiter })),
      )
      .sort((a, b) => b.fit - a.fit);
    if (best) {
      return best;
    }
  }
  throw new RuleError(head.includes('\0') ? NOT_UNICODE : NOT_A_JOURNAL);
}
