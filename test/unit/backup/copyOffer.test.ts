import { isCopyOfferDue } from '@/services/backup/copyOffer';
import { DAY, backedUp, finished, launch } from './support';

/** Whether Home would suggest a copy with so many entries, so many days from now. */
const isDue = async ({ settings }, entryCount, days = 0) =>
  isCopyOfferDue(await settings.read(), entryCount, Date.now() + days * DAY);

it('is due from the tenth entry, whatever CSV has been exported', async () => {
  const app = await launch();
  await finished(app.transfer.exportAs('csv'));
  expect([await isDue(app, 9), await isDue(app, 10)]).toEqual([false, true]);
});

it('is never due while backup is on', async () => {
  expect(await isDue(await backedUp(), 500, 500)).toBe(false);
});

it.each([
  ['a JSON export', app => finished(app.transfer.exportAs('json'))],
  ['Dismiss', app => app.backup.dismissCopyOffer()],
  [
    'an answer in version 1',
    app => app.settings.update({ suggestBackup: false }),
  ],
])('returns 30 days and 30 entries after %s', async (_, answer) => {
  const before = await launch();
  await before.log('first');
  await answer(before);
  const app = await before.relaunch();
  expect(await isDue(app, 30, 30)).toBe(false);
  expect(await isDue(app, 31, 29.9)).toBe(false);
  expect(await isDue(app, 31, 30)).toBe(true);
});
