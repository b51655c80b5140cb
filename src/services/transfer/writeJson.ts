import type { TextWriter } from '@/types/files';
import type { Entry, Tag } from '@/types/journal';
import { SCHEMA_VERSION } from './format';
import {
  type JournalSource,
  type OnLeftOut,
  readImportable,
} from './readImportable';

const ENTRY_FIELDS: (keyof Entry)[] = [
  'id',
  'emotionId',
  'occurredAt',
  'localDate',
  'word',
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
export function writeJson(
  journal: JournalSource,
  onLeftOut: OnLeftOut,
): TextWriter {
  return async append => {
    const exportedAt = new Date().toISOString();
    await append(
      `{\n  "schemaVersion": ${SCHEMA_VERSION},\n  "exportedAt": "${exportedAt}",\n  "entries": [`,
    );
    let separator = '';
    async function appendEntries(entries: Entry[]): Promise<void> {
      if (entries.length > 0) {
        await append(separator + lines(entries, ENTRY_FIELDS));
        separator = ',';
      }
    }
    const tags = await readImportable(journal, appendEntries, onLeftOut);
    await append(`\n  ],\n  "tags": [${lines(tags, TAG_FIELDS)}\n  ]\n}\n`);
  };
}
