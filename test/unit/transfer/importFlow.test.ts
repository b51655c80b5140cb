import { sourceOf } from '../../adapters/files';
import { FAULTS } from '../../support/database';
import { DAYLIO_HEADER, daylioBackup, openImports, sample } from './otherApps';
import { fileOf, manyEntries } from './support';

async function openFlow() {
  const parts = await openImports();
  const flow = parts.transfer.importFlow;
  const record = jest.spyOn(parts.diagnostics, 'record');
  return {
    ...parts,
    flow,
    state: flow.state.getState,
    outcomes: () => record.mock.calls.map(([event]) => event),
    choose(content) {
      parts.files.chosen = content;
      return flow.chooseFile();
    },
    /** Presses Cancel once that step has got this far. */
    cancelAt: (name, fraction) =>
      flow.state.subscribe(({ step }) => {
        if (step?.name === name && step.progress > fraction) {
          flow.cancel();
        }
      }),
  };
}

const run = (outcome, source = 'file') => ({
  name: 'import_run',
  source,
  outcome,
});
const LONG_CSV = DAYLIO_HEADER + '2025-01-01,,,9:00,rad,walk\n'.repeat(2500);

test('diagnostics hear one outcome for each import, and nothing else', async () => {
  const { choose, flow, state, outcomes } = await openFlow();
  await choose(null);
  await choose('no journal');
  flow.cancel();
  await choose(fileOf());
  flow.cancel();
  await choose(sample('pixels.json'));
  await Promise.all([flow.importMatched(), flow.importMatched()]);
  expect(state().step).toMatchObject({ name: 'done', summary: { added: 3 } });
  flow.close();
  expect(outcomes()).toEqual([run('refused'), run('cancelled'), run('done')]);
});

test.each([
  ['an export', fileOf(manyEntries(2500))],
  ["another app's file", LONG_CSV],
])('Cancel stops the check of %s', async (_, content) => {
  const { choose, cancelAt, state, outcomes } = await openFlow();
  cancelAt('checking', 0);
  await choose(content);
  expect(state()).toMatchObject({ step: null, matching: null });
  expect(outcomes()).toEqual([run('cancelled')]);
});

test('Cancel or a full disk in mid-import leaves the journal as it was, and the matches for another try', async () => {
  const { choose, cancelAt, db, flow, journal, rows, state } = await openFlow();
  const expectUntouched = async () =>
    expect([
      await rows(),
      await journal.tags(),
      await journal.lastImport(),
      await journal.moodMatches(),
    ]).toEqual([[], [], null, []]);
  await choose(LONG_CSV);
  flow.match({ [state().matching.preview.moods[0].key]: 'proud' });

  const stopCancelling = cancelAt('importing', 0.4);
  await flow.importMatched();
  stopCancelling();
  expect(state().step).toBeNull();
  await expectUntouched();

  db.intercept(statement => {
    if (statement === 'COMMIT') {
      throw new Error(FAULTS.full);
    }
  });
  await flow.importMatched();
  db.intercept(null);
  expect(state().step.message).toContain('out of storage space');
  await expectUntouched();

  flow.cancel();
  await flow.importMatched();
  expect(await journal.leafCounts()).toEqual({ proud: 2500 });
});

test('a restore asks like an import, and is not what Undo takes back', async () => {
  const { flow, journal, state, outcomes } = await openFlow();
  const onMerged = jest.fn(async () => {});
  await flow.restore({ fetch: read => read(sourceOf(fileOf())), onMerged });
  expect(onMerged).not.toHaveBeenCalled();
  await state().step.confirm();
  expect(onMerged).toHaveBeenCalledTimes(1);
  expect(await journal.lastImport()).toBeNull();
  expect(outcomes()).toEqual([run('done', 'backup')]);
});

test("a restore ends an earlier import's Undo, which would remove entries that the backup had too", async () => {
  const { choose, flow, journal, state } = await openFlow();
  await choose(fileOf(manyEntries(2)));
  await state().step.confirm();
  await flow.restore({
    fetch: read => read(sourceOf(fileOf(manyEntries(3)))),
    onMerged: jest.fn(),
  });
  await state().step.confirm();
  expect(await journal.lastImport()).toBeNull();
  await journal.undoImport();
  expect((await journal.overview()).entryCount).toBe(3);
});

test('Cancel stops a small zip that unpacks to a great deal', async () => {
  const { cancelAt, choose, state, outcomes } = await openFlow();
  cancelAt('checking', 0);
  await choose(daylioBackup([' '.repeat(3e6)]));
  expect(state().step).toBeNull();
  expect(outcomes()).toEqual([run('cancelled')]);
});

test('Cancel closes the dialog at once, though the backup is still being fetched', async () => {
  const { flow, state, outcomes } = await openFlow();
  let arrive, signal;
  const restoring = flow.restore({
    fetch(read, given) {
      signal = given;
      return new Promise(resolve => (arrive = resolve)).then(read);
    },
    onMerged: jest.fn(),
  });
  expect(state().step.name).toBe('fetching');
  flow.cancel();
  expect([state().step, signal.aborted]).toEqual([null, true]);
  arrive(sourceOf(fileOf()));
  await restoring;
  expect(state().step).toBeNull();
  expect(outcomes()).toEqual([run('cancelled', 'backup')]);
});
