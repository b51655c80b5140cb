// Writes a small journal with this release's code, and a record of what it holds,
// to test/fixtures/. Every later release must open it whole. An argument names the release.

import fs from 'node:fs';
import path from 'node:path';
import { createJournal } from '@/services/journal';
import { createSettings } from '@/services/settings';
import type { Entry, EntryInput, JournalData } from '@/types/journal';
import type { Settings } from '@/types/settings';
import manifest from '../package.json';
import { openTestDatabase } from '../test/support/database';

const ENTRIES = [
  ['1969-07-20T21:17:00.000+01:00', 'inspired', 'Back-filled from a diary'],
  ['2024-02-29T00:30:00.000+13:00', 'calm', ''],
  [
    '2025-11-02T01:50:00.000-07:00',
    'lonely',
    'Café in Łódź,\n\n  can’t sleep',
    'sleep',
    'Straße',
  ],
  ['2025-11-02T01:10:00.000-08:00', 'numb', 'Ещё работа', 'work', 'sleep'],
  ['2026-03-02T09:00:00.000+09:00', 'drained', '今日は仕事が大変 😭', '仕事'],
  ['2026-03-01T18:00:00.000-08:00', 'excited', 'يَوْم جميل', 'work'],
  ['2026-03-14T12:00:00.500+05:45', 'playful', 'दिल 한국 ข้าว', 'İş'],
  ['2026-03-14T12:00:00.000+05:45', 'cheerful', 'a NUL \0 and half of \ud83d'],
  ['2026-03-14T23:30:00.000-10:00', 'calm', 'A long day. '.repeat(400)],
] as const;

const SETTINGS: Partial<Settings> = {
  theme: 'dark',
  splitCells: false,
  diagnosticsEnabled: false,
};

const idOf = (n: number): string =>
  `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

const IMPORTED_AT = '2026-05-01T00:00:00.000Z';

const IMPORTED: JournalData = {
  entries: [
    {
      id: idOf(200),
      emotionId: 'numb',
      occurredAt: '2021-06-01T12:00:00.000+00:00',
      localDate: '2021-06-01',
      word: 'meh',
      note: '',
      tagIds: [idOf(201)],
      createdAt: IMPORTED_AT,
      updatedAt: IMPORTED_AT,
    },
  ],
  tags: [{ id: idOf(201), name: 'gaming', createdAt: IMPORTED_AT }],
};

async function write(stem: string): Promise<void> {
  const db = await openTestDatabase(`${stem}.sqlite`);
  const journal = createJournal({ db });
  const forms = ENTRIES.map(
    ([occurredAt, emotionId, note, ...newTagNames], n): EntryInput => ({
      id: idOf(n),
      emotionId,
      occurredAt,
      note,
      tagIds: [],
      newTagNames,
    }),
  );
  for (const form of forms) {
    await journal.save(form);
  }

  const form = forms[2] as EntryInput;
  await journal.save({ ...form, id: idOf(100) });
  await journal.deleteEntry(idOf(100));
  await journal.renameTag((await journal.createTag('spare')).id, 'unused');
  await journal.saveDraft({ ...form, note: 'An unsaved edit' });
  await journal.saveDraft({ ...form, id: idOf(101), newTagNames: ['new'] });
  await journal.save({
    ...form,
    id: idOf(102),
    occurredAt: '2026-04-01T19:00:00.000+02:00',
    word: 'Heimweh',
    note: '',
    alsoFeeling: [{ id: idOf(103), emotionId: 'calm' }],
  });
  await journal.saveDraft({
    ...form,
    id: idOf(104),
    word: 'wistful',
    typedTag: 'wo',
    alsoFeeling: [{ id: idOf(105), emotionId: 'calm', word: 'settled' }],
  });
  await journal.merge(IMPORTED, undefined, {
    isUndoable: true,
    moodMatches: [['meh', 'numb']],
  });
  await createSettings({ db }).update(SETTINGS);

  const entries: Entry[] = [];
  const tags = await journal.readAll(async batch => {
    entries.push(...batch);
  });
  const record = {
    entries,
    tags,
    drafts: await journal.drafts(),
    settings: SETTINGS,
    taughtWords: await journal.taughtWords(),
    moodMatches: await journal.moodMatches(),
    lastImport: await journal.lastImport(),
  };
  fs.writeFileSync(`${stem}.json`, `${JSON.stringify(record, null, 2)}\n`);
  await db.close();
  fs.rmSync(`${stem}.sqlite-journal`);
  console.log(`Wrote ${stem}.sqlite and .json`);
}

const version = process.argv[2] ?? manifest.version;
const target = path.join(__dirname, `../test/fixtures/database-${version}`);
if (fs.existsSync(`${target}.sqlite`)) {
  console.error(`Release ${version} already has a fixture.`);
  process.exitCode = 1;
} else {
  void write(target);
}
