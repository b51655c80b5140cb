import Papa from 'papaparse';
import type { Progress } from '@/types/import';
import { letScreenDraw } from '../letScreenDraw';
import { checkLimit } from '../refusals';

export interface TableRow {
  /** The line of the file on which it starts, from 1. */
  line: number;
  cells: string[];
  /** A quotation mark is left open in it, so it may hold the rows after it. */
  isUnclosed?: boolean;
}

const ROWS_AT_ONCE = 4000;

/** Makes every line end a line feed. If the values `areExact`, those in quotation marks are left alone. */
export function withPlainLineEnds(text: string, areExact = false): string {
  return areExact
    ? text.replace(/("[^"]*")|\r\n?/g, (_, value?: string) => value ?? '\n')
    : text.replace(/\r\r?\n|\r/g, '\n');
}

/** A file's whole text. An endless line is refused before it is all in memory. */
export async function wholeText(
  pieces: AsyncIterable<string>,
): Promise<string> {
  const parts: string[] = [];
  let lineLength = 0;
  for await (const text of pieces) {
    lineLength = /[\r\n]/.test(text) ? 0 : lineLength + text.length;
    checkLimit('lineLength', lineLength);
    parts.push(text);
  }
  return parts.join('');
}

function countLines(cells: string[]): number {
  return cells.reduce((sum, cell) => sum + (cell.match(/\n/g)?.length ?? 0), 1);
}

const hasValues = (cells: string[]): boolean => cells.some(cell => cell.trim());

/** The first rows that are not empty. */
export function firstRows(
  text: string,
  delimiter: string,
  count: number,
): string[][] {
  const { data } = Papa.parse<string[]>(text, {
    delimiter,
    preview: ROWS_AT_ONCE,
  });
  return data.filter(hasValues).slice(0, count);
}

/** Every row that is not empty. */
export async function parseTable(
  text: string,
  delimiter: string,
  onProgress?: Progress,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let line = 1;
  let cellCount = 0;

  for (let start = 0; start < text.length;) {
    const { data, errors, meta } = Papa.parse<string[]>(text.slice(start), {
      delimiter,
      newline: '\n',
      preview: ROWS_AT_ONCE,
      // Its fast mode would split all the remaining text each time.
      fastMode: false,
    });
    const faults = new Map(errors.map(({ row, code }) => [row, code]));
    for (const [index, cells] of data.entries()) {
      const lines = countLines(cells);
      // A stray quotation mark that stays within one line has swallowed nothing.
      const isUnclosed =
        faults.get(index) === 'MissingQuotes' ||
        (faults.has(index) && lines > 1);
      if (hasValues(cells)) {
        rows.push({ line, cells, isUnclosed });
        cellCount += cells.length;
      }
      line += lines;
    }
    checkLimit('values', cellCount + line);
    checkLimit('rows', rows.length - 1);
    start = meta.truncated ? start + meta.cursor : text.length;
    if (start < text.length) {
      onProgress?.(start / text.length);
      await letScreenDraw();
    }
  }
  return rows;
}
