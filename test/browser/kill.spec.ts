import { chromium } from '@playwright/test';
import BetterSqlite from 'better-sqlite3';
import { LOOKALIKES, version1Journal } from '../support/version1Journal';
import {
  button,
  entryRows,
  goToTab,
  importJournal,
  journalOf,
  logEntry,
  openApp,
  startEntry,
} from './support/app';
import { readJournalFile, writeJournalFile } from './support/journalFile';
import { openWithWorkerScript } from './support/sqliteWorker';
import { expect, test } from './support/test';

const LONELY = ['Sadness', 'Alone', 'Lonely'];

const save = async page => {
  await startEntry(page, LONELY);
  await button(page, 'Save').click();
};

const importMany = page =>
  importJournal(
    page,
    journalOf(
      Array.from({ length: 500 }, (_, n) => ({
        emotionId: 'calm',
        occurredAt: '2020-01-01T00:00:00.000+00:00',
        note: `imported note ${n}`,
      })),
    ),
  );

// A commit flushes its rollback journal twice, writes and flushes the database,
// then truncates the rollback journal. Each kill comes at the nth call after so many flushes.
const KILLS = [
  { action: save, flushes: 0, call: 3, hasReachedFile: false },
  { action: save, flushes: 2, call: 3, hasReachedFile: true },
  { action: save, flushes: 3, call: 1, hasReachedFile: true },
  { action: importMany, flushes: 2, call: 20, hasReachedFile: true },
];

/** Runs in the worker, and stops it dead just before the chosen call to the file system. */
function freezeAt({ flushes, call }) {
  const { prototype } = FileSystemSyncAccessHandle;
  for (const name of ['write', 'flush', 'truncate']) {
    const real = prototype[name];
    prototype[name] = function (...args) {
      if (flushes > 0) {
        flushes -= name === 'flush' ? 1 : 0;
      } else if (--call === 0) {
        console.log('frozen');
        for (;;) {}
      }
      return real.apply(this, args);
    };
  }
}

/** Runs in the worker, and stops it dead ten writes after the database's header has been given a new version. */
function freezeAfterNewHeader() {
  const { prototype } = FileSystemSyncAccessHandle;
  const { write } = prototype;
  let writesLeft = Infinity;
  prototype.write = function (bytes, options) {
    const start = String.fromCharCode(...bytes.slice(0, 6));
    if (start === 'SQLite' && bytes[63] > 1) {
      writesLeft = 10;
    } else if (--writesLeft === 0) {
      console.log('frozen');
      for (;;) {}
    }
    return write.call(this, bytes, options);
  };
}

async function launch(profile) {
  const context = await chromium.launchPersistentContext(profile);
  const devtools = await context.browser().newBrowserCDPSession();
  const { processInfo } = await devtools.send('SystemInfo.getProcessInfo');
  const { id } = processInfo.find(({ type }) => type === 'browser');
  return {
    page: context.pages()[0],
    async kill() {
      const closed = context.waitForEvent('close');
      // Playwright gives the browser a process group of its own.
      process.kill(-id, 'SIGKILL');
      await closed;
    },
  };
}

test('a browser killed in the middle of a save or an import keeps every confirmed entry', async () => {
  test.slow();
  const profile = test.info().outputPath('profile');
  const confirmed = [];
  let { page, kill } = await launch(profile);

  for (const { action, flushes, call, hasReachedFile } of KILLS) {
    await openApp(page);
    confirmed.push(`confirmed ${confirmed.length}`);
    await logEntry(page, LONELY, { note: confirmed.at(-1) });
    // A read waits for the writes that follow a save, so that none of those is frozen.
    await goToTab(page, 'Insights');
    await expect(page.getByTestId('leaf-bar')).toBeVisible();

    await page.workers()[0].evaluate(freezeAt, { flushes, call });
    const frozen = page.waitForEvent('console', { timeout: 60_000 });
    const cutShort = action(page).catch(() => {});
    expect((await frozen).text()).toBe('frozen');
    await kill();
    await cutShort;

    ({ page, kill } = await launch(profile));
    const left = await readJournalFile(page);
    await openApp(page);
    await goToTab(page, 'Search');
    await expect(entryRows(page)).toHaveCount(confirmed.length);
    for (const note of confirmed) {
      await expect(entryRows(page).filter({ hasText: note })).toBeVisible();
    }

    const recovered = await readJournalFile(page);
    expect(!recovered.equals(left), 'the file was rolled back').toBe(
      hasReachedFile,
    );

    const db = new BetterSqlite(recovered);
    expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
  }
  await kill();
});

test('a browser killed while an upgrade is being written loses nothing', async () => {
  const profile = test.info().outputPath('profile');
  const bytes = version1Journal(LOOKALIKES);
  let { page, kill } = await launch(profile);
  await openApp(page);
  await writeJournalFile(page, bytes);
  const frozen = page.waitForEvent('console', { timeout: 60_000 });
  await openWithWorkerScript(page, freezeAfterNewHeader);
  expect((await frozen).text()).toBe('frozen');
  await kill();

  ({ page, kill } = await launch(profile));
  const left = await readJournalFile(page);
  expect(left.equals(bytes), 'the upgrade had reached the file').toBe(false);

  await openApp(page);
  const db = new BetterSqlite(await readJournalFile(page));
  const count = table =>
    db.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
  expect(db.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(['entries', 'entry_tags', 'tags', 'drafts'].map(count)).toEqual([
    13, 11, 7, 3,
  ]);
  await kill();
});
