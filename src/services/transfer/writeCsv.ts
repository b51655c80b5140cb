import Papa from 'papaparse';
import type { TextWriter } from '@/types/files';
import type { Entry, Tag } from '@/types/journal';
import { lineageOf } from '@/utils/emotions/catalogue';
import type { JournalSource, OnLeftOut } from './readImportable';

const COLUMNS = [
  'id',
  'occurredAt',
  'primary',
  'secondary',
  'leaf',
  'tags',
  'note',
];

const LINE_END = '\r\n';

/**
 * A value that gets a leading apostrophe: what a spreadsheet would run, and what
 * looks as if it had got one already. Papa Parse's own pattern misses a value of
 * several lines.
 */
const FORMULA_START = /^'*[=+\-@\t\r]/;

function lines(rows: string[][]): string {
  const config = { quotes: true, escapeFormulae: FORMULA_START };
  return rows.map(row => Papa.unparse([row], config) + LINE_END).join('');
}

function escapedNames(tags: Tag[]): Map<string, string> {
  return new Map(
    tags.map(({ id, name }) => [id, name.replace(/[;\\]/g, '\\$&')]),
  );
}

function rowsOf(entries: Entry[], tagNames: Map<string, string>): string[][] {
  return entries.map(entry => [
    entry.id,
    entry.occurredAt,
    ...lineageOf(entry.emotionId).map(({ name }) => name),
    entry.tagIds.map(id => tagNames.get(id)).join(';'),
    entry.note,
  ]);
}

export function writeCsv(
  journal: JournalSource,
  onLeftOut: OnLeftOut,
): TextWriter {
  return async append => {
    await append(Papa.BYTE_ORDER_MARK + lines([COLUMNS]));
    let tagNames: Map<string, string> | undefined;
    await journal.readAll(
      async (entries, _total, tags) => {
        tagNames ??= escapedNames(tags);
        await append(lines(rowsOf(entries, tagNames)));
      },
      () => onLeftOut('entry'),
    );
  };
}
