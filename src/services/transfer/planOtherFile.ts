import { stepOf } from '@/services/db/progress';
import type { Journal } from '@/services/journal/types';
import type { ByteSource } from '@/types/files';
import type { Progress } from '@/types/import';
import { bytePieces, textPieces } from './files/pieces';
import { clipped } from './refusals';
import { collectRows, type SourceRows } from './rows/collectRows';
import { memoize } from './rows/memoize';
import { planMatching } from './rows/planMatching';
import { JSON_SOURCES } from './sources';
import { spreadsheet } from './sources/spreadsheet';
import { findLayout } from './tables/findLayout';
import { guessColumns } from './tables/guessColumns';
import { parseTable, wholeText, withPlainLineEnds } from './tables/parseTable';
import { columnName, tableReader, type Table } from './tables/readTable';
import type { MatchingPlan, TablePlan } from './types';

const SAMPLE_ROWS = 50;

async function planRows(
  journal: Journal,
  readRows: (onProgress: Progress) => Promise<SourceRows>,
  onProgress?: Progress,
): Promise<MatchingPlan> {
  const rows = await readRows(stepOf(onProgress, 0, 0.5));
  return planMatching(journal, rows, stepOf(onProgress, 0.5, 1));
}

/** Null for JSON that is from none of the other apps. */
export async function planOtherJson(
  journal: Journal,
  json: unknown,
  onProgress?: Progress,
): Promise<MatchingPlan | null> {
  const [found] = JSON_SOURCES.flatMap(open => open(json) ?? []);
  const placeOf = (_: unknown, index: number): string => `Entry ${index + 1}`;
  return found
    ? planRows(
        journal,
        onRows => collectRows({ ...found, placeOf }, onRows),
        onProgress,
      )
    : null;
}

async function openTable(
  file: ByteSource,
  head: string,
  onProgress: Progress,
): Promise<Table> {
  const layout = findLayout(head);
  const text = await wholeText(
    textPieces(bytePieces(file, stepOf(onProgress, 0, 0.4))),
  );
  const rows = await parseTable(
    withPlainLineEnds(text, layout.source.isExact),
    layout.delimiter,
    stepOf(onProgress, 0.4, 1),
  );
  return { ...layout, rows: rows.slice(layout.rowsAbove) };
}

function askAbout(journal: Journal, table: Table): TablePlan {
  const sample = table.rows.slice(0, SAMPLE_ROWS).map(({ cells }) => cells);
  const header = table.source === spreadsheet ? table.header : [];
  return {
    kind: 'table',
    appName: table.source.app.name,
    rowCount: table.rows.length,
    columns: header.map((_, n) => ({
      name: columnName(header, n),
      example: clipped(
        sample.map(cells => cells[n]?.trim()).find(Boolean) ?? '',
      ),
    })),
    guess: guessColumns(header, sample),
    orderQuestion: memoize(date => tableReader(table, { date }).question),
    read: (choices, onProgress) =>
      planRows(journal, tableReader(table, choices).readRows, onProgress),
  };
}

/** Plans a CSV file, whose text starts with `head`. It asks first about a spreadsheet's columns, or an unclear order of dates. */
export async function planTable(
  journal: Journal,
  file: ByteSource,
  head: string,
  onProgress?: Progress,
): Promise<MatchingPlan | TablePlan> {
  const table = await openTable(file, head, stepOf(onProgress, 0, 0.3));
  const reader = table.source === spreadsheet ? null : tableReader(table, {});
  return reader && !reader.question
    ? planRows(journal, reader.readRows, stepOf(onProgress, 0.3, 1))
    : askAbout(journal, table);
}
