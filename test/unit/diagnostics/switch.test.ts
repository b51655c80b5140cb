import { StorageError } from '@/utils/errors';
import {
  crashedDevice,
  createDevice,
  neverAnswer,
  DAY,
  errorAt,
  launch,
  settle,
  fakeClockAndFetch,
} from './support';

const fetch = fakeClockAndFetch();

const OFF = '{"enabled":false,"tallies":[]}';

test('off erases what was waiting before it returns, and nothing is recorded after', async () => {
  const app = launch(crashedDevice());
  void app.diagnostics.setEnabled(false);
  expect(app.host.stored).toBe(OFF);

  await app.open();
  app.diagnostics.record({ name: 'screen_opened', screen: 'Year' });
  app.diagnostics.time('save', 5);
  app.host.raise('fatal', errorAt([2]));
  await settle(2 * DAY);
  app.setPresence('active');
  expect(await app.records()).toEqual([]);
  expect(app.host.stored).toBe(OFF);
  expect(app.saved.diagnosticsEnabled).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

test('off holds at the next launch before the database has opened', async () => {
  const device = createDevice();
  await launch(device).diagnostics.setEnabled(false);
  const write = jest.spyOn(device.host.store, 'write');

  const app = launch(device);
  app.host.raise('fatal', errorAt([1]));
  app.failStorage('corrupt');
  await settle(DAY);
  expect(app.diagnostics.state.getState()).toEqual(JSON.parse(OFF));
  expect(write).not.toHaveBeenCalled();
});

test.each([
  ['turning off', ({ setEnabled }) => setEnabled(false)],
  ['clearing', ({ clear }) => clear()],
])(
  '%s aborts a send under way, and a retry that is waiting',
  async (_how, stop) => {
    fetch.mockImplementationOnce(neverAnswer);
    const sending = launch(crashedDevice());
    await sending.open();
    const { signal } = fetch.mock.calls[0][1];
    expect(signal.aborted).toBe(false);
    stop(sending.diagnostics);
    expect(signal.aborted).toBe(true);
    await settle(DAY);

    fetch.mockResolvedValueOnce(new Response('', { status: 503 }));
    const waiting = launch(crashedDevice());
    await waiting.open();
    stop(waiting.diagnostics);
    await settle(DAY);
    expect(fetch).toHaveBeenCalledTimes(2);
    expect(await waiting.records()).toEqual([]);
  },
);

test('the database’s off wins over a store that says on', async () => {
  const device = crashedDevice();
  device.saved.diagnosticsEnabled = false;
  const app = launch(device);
  app.setPresence('active');
  await app.open();
  expect(app.host.stored).toBe(OFF);
  expect(fetch).not.toHaveBeenCalled();
});

test('off outlives the journal being started afresh', async () => {
  const app = launch();
  await app.diagnostics.setEnabled(false);
  app.saved.diagnosticsEnabled = true;
  await app.open();
  expect(app.saved.diagnosticsEnabled).toBe(false);
  expect(app.host.stored).toBe(OFF);
});

test.each([true, false])(
  'a switch to %p that the database refuses leaves it off, and says why',
  async enabled => {
    const app = launch();
    await app.diagnostics.setEnabled(!enabled);
    app.settings.update.mockRejectedValue(new StorageError('full'));
    await expect(app.diagnostics.setEnabled(enabled)).rejects.toThrow(
      /out of storage/,
    );
    expect(app.host.stored).toBe(OFF);
  },
);

test('on again, it knows nothing of before', async () => {
  const app = launch();
  await app.diagnostics.setEnabled(false);
  app.changeJournal('entry-deleted');
  await app.diagnostics.setEnabled(true);
  app.changeJournal('erased');
  app.host.raise('promise', errorAt([1]));
  expect(await app.records()).toMatchObject([
    { name: 'journal_erased' },
    { name: 'crash', trail: 'journal_erased' },
  ]);
});

test('a second tab adds to the first’s log, and obeys its switch', async () => {
  const device = createDevice();
  const [first, second] = [launch(device), launch(device)];
  first.diagnostics.crash('render', errorAt([1]));
  second.diagnostics.crash('render', errorAt([2]));
  expect(await first.records('crash')).toHaveLength(2);

  await first.diagnostics.setEnabled(false);
  second.diagnostics.crash('render', errorAt([3]));
  expect(device.host.stored).toBe(OFF);
});
