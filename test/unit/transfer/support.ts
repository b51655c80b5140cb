import fs from 'node:fs';
import path from 'node:path';
import { createJournal } from '@/services/journal';
import { createSettings } from '@/services/settings';
import { createTransfer } from '@/services/transfer';
import { createTestFiles } from '../../adapters/files';
import { createNoDiagnostics } from '../../adapters/noDiagnostics';
import { openTestDatabase } from '../../support/database';

export const fixture = name =>
  fs.readFileSync(path.join(__dirname, '../../fixtures', name));

/** Written by release 1.0.0. Never regenerate it. */
export const RELEASED_EXPORT = fixture('export-1.0.0.json').toString();

export async function openTransfer() {
  const db = await openTestDatabase();
  const parts = {
    journal: createJournal({ db }),
    settings: createSettings({ db }),
    files: createTestFiles(),
    diagnostics: createNoDiagnostics(),
  };
  const transfer = createTransfer(parts);
  transfer.start();
  let count = 0;

  const plan = content => {
    parts.files.chosen = content;
    return transfer.planImport();
  };
  return {
    ...parts,
    db,
    transfer,
    plan,
    load: async content => (await plan(content)).apply(),
    async exported(format = 'json') {
      await transfer.exportAs(format);
      return parts.files.shared.at(-1).text;
    },
    log: (input = {}) =>
      parts.journal
        .save({
          id: `entry-${++count}`,
          emotionId: 'lonely',
          occurredAt: '2026-03-01T20:00:00.000-08:00',
          note: '',
          tagIds: [],
          newTagNames: [],
          ...input,
        })
        .then(result => result.entry),
  };
}

export function contentOf(json) {
  const { entries, tags } = JSON.parse(json);
  return { entries, tags };
}

export const TAG = {
  id: 'a1b2c3d4-0000-4000-8000-00000000000a',
  name: 'work',
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const ENTRY = {
  id: 'a1b2c3d4-0000-4000-8000-00000000000e',
  emotionId: 'lonely',
  occurredAt: '2026-03-01T20:00:00.000-08:00',
  localDate: '2026-03-01',
  note: 'Café 😭',
  tagIds: [TAG.id],
  createdAt: '2026-03-02T04:00:00.000Z',
  updatedAt: '2026-03-02T04:00:00.000Z',
};

export function fileOf(entries = [ENTRY], rest = {}) {
  return JSON.stringify(
    {
      schemaVersion: 1,
      exportedAt: '2026-04-01T00:00:00.000Z',
      entries,
      tags: [TAG],
      ...rest,
    },
    null,
    2,
  );
}

export const manyEntries = count =>
  Array.from({ length: count }, (_, n) => ({ ...ENTRY, id: `entry-${n}` }));
