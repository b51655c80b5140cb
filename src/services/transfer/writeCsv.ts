import Papa from 'papaparse';
import type { JournalReads } from '@/services/journal/types';
import type { TextWriter } from '@/types/files';
import type { Entry, Tag } from '@/types/journal';
import { lineageOf } from '@/utils/emotions/catalogue';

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

// Papa Parse's own pattern misses a value of several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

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
  journal: Pick<JournalReads, 'readAll' | 'tags'>,
): TextWriter {
  return async append => {
    await append(Papa.BYTE_ORDER_MARK + lines([COLUMNS]));
    let tagNames: Map<string, string> | undefined;
    await journal.readAll(async entries => {
      // Read once the export is under way, when no tag can be deleted.
      tagNames ??= escapedNames(await journal.tags());
      await append(lines(rowsOf(entries, tagNames)));
    });
  };
}
