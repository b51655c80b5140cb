import fc from 'fast-check';
import { readExport } from '@/services/transfer/readExport';
import { createTestBackupStore } from '../../adapters/backupStore';
import { sourceOf } from '../../adapters/files';
import { finished, inputOf, launch, wait } from './support';

// Random lives of two devices and one cloud. Two things must hold throughout:
// "Up to date" means that the cloud restores to exactly this journal, and no
// entry that was backed up is lost unless the user chose it.

const pick = (list, n) => list[n % list.length];
const versionOf = ({ id, note }) => `${id} ${note}`;

function entriesIn({ text }) {
  try {
    return JSON.parse(text).entries;
  } catch {
    return [];
  }
}

async function contentOf({ journal }) {
  const entries = [];
  const tags = await finished(
    journal.readAll(async batch => entries.push(...batch)),
  );
  return { entries, tags };
}

function createWorld(seen) {
  const files = new Map();
  const world = { files, seen, losses: [], count: 0 };
  const backedUp = () => [...files.values()].flatMap(entriesIn);

  /** A device's way to the cloud, which notes what each of its changes loses. */
  world.cloudOf = device => {
    const watched =
      change =>
      (name, ...rest) => {
        const atRisk = files.has(name) ? entriesIn(files.get(name)) : [];
        files[change](name, ...rest);
        const kept = backedUp();
        world.losses.push(
          ...atRisk
            .filter(
              ({ id, updatedAt }) =>
                !kept.some(
                  other => other.id === id && other.updatedAt >= updatedAt,
                ),
            )
            .filter(
              entry =>
                !device.givenUp.has(entry.id) &&
                !device.givenUp.has(versionOf(entry)),
            ),
        );
        world.devices
          .filter(other => other.listsLate)
          .forEach(other => other.app.cloud.unlisted.add(name));
      };
    return createTestBackupStore({
      get: name => files.get(name),
      keys: () => files.keys(),
      set: watched('set'),
      delete: watched('delete'),
    });
  };
  return world;
}

async function expectTruth({ files, seen }, { app }) {
  seen.add(app.state().name);
  if (app.state().name === 'up-to-date') {
    const { own } = (await app.settings.read()).backupClaim;
    const offered = await app.cloud.latest();
    expect(
      offered.filter(({ name, size }) => size > 0 && name !== own.name),
    ).toEqual([]);
    const restored = await finished(
      readExport(sourceOf(files.get(own.name).text)),
    );
    expect(restored).toMatchObject(await contentOf(app));
  }
}

async function relaunch(world, device) {
  device.app = await device.app.relaunch();
  await expectTruth(world, device);
  await wait(1000);
  await expectTruth(world, device);
}

/** What a user does in the app. Each looks first, and gives the step that a kill may cut short. */
const IN_THE_APP = {
  log:
    async (world, { app }, n) =>
    () =>
      app.journal.save({
        ...inputOf('new', `entry-${++world.count}`),
        newTagNames: n % 3 === 0 ? [`tag ${n % 2}`] : [],
      }),

  async edit(world, { app }, n) {
    const entry = pick((await contentOf(app)).entries, n);
    return () =>
      entry && app.journal.save(inputOf(`edit ${++world.count}`, entry.id));
  },

  async delete(_, { app, givenUp }, n) {
    const entry = pick((await contentOf(app)).entries, n);
    givenUp.add(entry?.id);
    return () => entry && app.journal.deleteEntry(entry.id);
  },

  async restore(_, { app }, n) {
    const snapshot = pick(app.state().snapshots ?? [], n);
    await finished(snapshot && app.backup.restore(snapshot));
    return () => app.importStep()?.confirm?.();
  },

  async replace({ files }, { app, givenUp }) {
    const { snapshots } = app.state();
    for (const { name } of snapshots ?? []) {
      entriesIn(files.get(name) ?? {}).forEach(entry =>
        givenUp.add(versionOf(entry)),
      );
    }
    return () => snapshots && app.backup.replace(snapshots);
  },

  erase:
    async (_, { app, givenUp }) =>
    () =>
      app.erase().then(() => givenUp.clear()),
  turnOn:
    async (_, { app }) =>
    () =>
      app.backup.setEnabled(true),
  turnOff:
    async (_, { app }) =>
    () =>
      app.backup.setEnabled(false),
};

/** What happens around the app. */
const AROUND_IT = {
  relaunch,

  async backUp(world, device) {
    await finished(device.app.backup.backUpNow());
    await expectTruth(world, device);
  },

  async leaveAndReturn(world, device) {
    device.app.appActivity.moveTo('background');
    await wait(30_000);
    device.app.appActivity.moveTo('active');
    await wait(1000);
    await expectTruth(world, device);
  },

  async clone(world, device) {
    const original = world.devices.find(other => other !== device);
    device.app.kill();
    device.givenUp = new Set(original.givenUp);
    device.app = await launch({
      ...original.app.copy(),
      cloud: world.cloudOf(device),
    });
    await wait(1000);
    await expectTruth(world, device);
  },

  goOffline: (_, { app }) => app.network.setOnline(false),
  goOnline: (_, { app }) => app.network.setOnline(true),
  listLate: (_, device) => (device.listsLate = true),

  catchUp(_, device) {
    device.listsLate = false;
    device.app.cloud.unlisted.clear();
  },

  deleteFile: ({ files }, _, n) => files.delete(pick([...files.keys()], n)),

  damageFile({ files }, _, n) {
    const file = pick([...files.values()], n);
    if (file) {
      file.text = pick(
        ['', file.text.slice(0, -9), `?${file.text.slice(1)}`],
        n,
      );
      file.savedAt = Date.now() + 1;
    }
  },
};

const LIKELIER = {
  log: 5,
  backUp: 3,
  restore: 3,
  turnOn: 2,
  goOnline: 3,
  catchUp: 2,
  relaunch: 2,
};

const event = fc.record({
  name: fc.constantFrom(
    ...Object.keys({ ...IN_THE_APP, ...AROUND_IT }).flatMap(name =>
      Array(LIKELIER[name] ?? 1).fill(name),
    ),
  ),
  device: fc.nat(1),
  n: fc.nat(11),
  /** In calls to the database, the keychain and the cloud. */
  killAfter: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.noBias(fc.nat(70)) },
  ),
});

async function play(world, { name, n, killAfter, ...rest }) {
  const device = world.devices[rest.device];
  const act = await IN_THE_APP[name]?.(world, device, n);
  if (act && killAfter !== null) {
    const { backup, dieAfter } = device.app;
    dieAfter(killAfter);
    Promise.resolve(act()).then(backup.backUpNow);
    await wait(20);
    await relaunch(world, device);
  } else {
    await (act ? finished(act()) : AROUND_IT[name](world, device, n));
  }
  await wait(7);
  expect(world.losses).toEqual([]);
}

it('says "Up to date" only when it is, and loses nothing that was backed up', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(event, { maxLength: 50, size: 'max' }),
      async events => {
        const world = createWorld(seen);
        world.devices = [{ givenUp: new Set() }, { givenUp: new Set() }];
        for (const device of world.devices) {
          device.app = await launch({ cloud: world.cloudOf(device) });
        }
        try {
          await world.devices[0].app.turn(true);
          for (const each of events) {
            await play(world, each);
          }
        } finally {
          world.devices.forEach(({ app }) => app.kill());
          jest.clearAllTimers();
        }
      },
    ),
    { numRuns: 60 },
  );
  expect([...seen].sort()).toEqual([
    'checking',
    'found',
    'off',
    'offline',
    'up-to-date',
    'waiting',
  ]);
}, 180_000);
