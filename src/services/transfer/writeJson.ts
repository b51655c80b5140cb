import type { JournalReads } from '@/services/journal/types';
import type { TextWriter } from '@/types/files';
import type { Entry, Tag } from '@/types/journal';
import { SCHEMA_VERSION } from './format';

const ENTRY_FIELDS: (keyof Entry)[] = [
  'id',
  'emotionId',
  'occurredAt',
  'localDate',
  'note',
  'tagIds',
  'createdAt',
  'updatedAt',
];
const TAG_FIELDS: (keyof Tag)[] = ['id', 'name', 'createdAt'];

function lines(records: object[], fields: string[]): string {
  return records
    .map(record => `\n    ${JSON.stringify(record, fields)}`)
    .join(',');
}

/** One record a line, so that the file reads and compares well. */
export function writeJson(journal: Pick<JournalReads, 'readAll'>): TextWriter {
  return async append => {
    const exportedAt = new Date().toISOString();
    await append(
      `{\n  "schemaVersion": ${SCHEMA_VERSION},\n  "exportedAt": "${exportedAt}",\n  "entries": [`,
    );
    let separator = '';
    const tags = await journal.readAll(async entries => {
      await append(separator + lines(entries, ENTRY_FIELDS));
      separator = ',';
    });
    await append(`\n  ],\n  "tags": [${lines(tags, TAG_FIELDS)}\n  ]\n}\n`);
  };
}
