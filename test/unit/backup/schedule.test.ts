import { CloudError } from '@/services/backup/errors';
import { needsAttention } from '@/services/backup/status';
import {
  DAY,
  backedUp,
  gate,
  inputOf,
  launch,
  notesIn,
  refuse,
  wait,
} from './support';

const signedOut = () => Promise.reject(new CloudError('signed-out'));

it('never touches the cloud while it is off', async () => {
  const { backup, cloud, log, status, appActivity, network } = await launch();
  cloud.before.latest = jest.fn();
  await log('private');
  await backup.backUpNow();
  appActivity.moveTo('background');
  network.setOnline(true);
  await wait(60_000);
  expect(status().state.name).toBe('off');
  expect(cloud.before.latest).not.toHaveBeenCalled();
  expect(cloud.writes).toBe(0);
});

it('is running until it is up to date, and notes the time', async () => {
  const { backup, status, relaunch } = await backedUp();
  await wait(5000);
  const states = new Set();
  backup.status.subscribe(({ state }) => states.add(state.name));
  await backup.backUpNow();
  expect([...states]).toEqual(['waiting', 'running', 'up-to-date']);

  const expected = { lastBackupAt: Date.now(), pendingSince: null };
  expect(status()).toMatchObject(expected);
  expect((await relaunch()).status()).toMatchObject(expected);
});

it('writes once, 30 s after the last of several changes', async () => {
  const { cloud, log } = await backedUp();
  await log('second');
  await wait(20_000);
  await log('third');
  await wait(29_999);
  expect(cloud.writes).toBe(1);
  await wait(1);
  expect(notesIn(cloud)).toEqual([['first', 'second', 'third']]);
  await wait(600_000);
  expect(cloud.writes).toBe(2);
});

it('does not back up for a draft, a launch or a trip to the background', async () => {
  const { cloud, journal, appActivity, relaunch } = await backedUp();
  await journal.saveDraft(inputOf('unsaved'));
  appActivity.moveTo('background');
  await wait(60_000);
  await relaunch();
  await wait(60_000);
  expect(cloud.writes).toBe(1);
});

it('backs up now in place of the wait', async () => {
  const { backup, cloud, log } = await backedUp();
  await log('second');
  await Promise.all([backup.backUpNow(), backup.backUpNow()]);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
  await wait(60_000);
  expect(cloud.writes).toBe(2);
});

it('stays running through a slow write, and queues one more for changes', async () => {
  const { backup, cloud, log, status } = await backedUp();
  cloud.afterUpload = gate();
  backup.backUpNow();
  await wait();
  for (const note of ['second', 'third']) {
    await log(note);
    await wait(60_000);
  }
  expect(status().state.name).toBe('running');
  expect(cloud.writes).toBe(2);

  cloud.afterUpload.release();
  await wait(600_000);
  expect(cloud.writes).toBe(3);
  expect(notesIn(cloud)).toEqual([['first', 'second', 'third']]);
  expect(status().state.name).toBe('up-to-date');
});

it('stays idle offline, even when signed out, and writes on return', async () => {
  const { backup, cloud, log, status, network } = await backedUp();
  cloud.before.latest = signedOut;
  network.setOnline(false);
  await log('second');
  const states = new Set();
  backup.status.subscribe(({ state }) => states.add(state.name));
  await backup.backUpNow();
  expect([...states]).toEqual(['waiting', 'offline']);

  cloud.before.latest = undefined;
  network.setOnline(true);
  await wait();
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
  expect(status().state.name).toBe('up-to-date');
});

it.each(['latest', 'upload'])(
  'fails and harms nothing when the cloud refuses %s',
  async operation => {
    const { backup, cloud, log, status, journal } = await backedUp();
    const { lastBackupAt } = status();
    cloud.before[operation] = refuse;
    await log('second');
    await wait(30_000);
    expect(status()).toMatchObject({
      state: { name: 'failed', obstacle: 'other' },
      pendingSince: Date.now() - 30_000,
      lastBackupAt,
    });
    expect(notesIn(cloud)).toEqual([['first']]);
    expect((await journal.overview()).entryCount).toBe(2);

    cloud.before[operation] = undefined;
    await backup.backUpNow();
    expect(status().state.name).toBe('up-to-date');
  },
);

it('asks for a sign-in when it is turned on, and never by itself', async () => {
  const { cloud, turn, log, status, backup } = await launch();
  cloud.before.latest = signedOut;
  cloud.connect = jest.fn(async () => false);
  await turn(true);
  await log('first');
  await wait(30_000);
  expect(cloud.connect).toHaveBeenCalledTimes(1);
  expect(status().state).toEqual({ name: 'failed', obstacle: 'signed-out' });

  cloud.connect = refuse;
  await expect(backup.connect()).rejects.toThrow('Cloud unavailable');
  cloud.connect = async () => delete cloud.before.latest;
  await backup.connect();
  await wait();
  expect(notesIn(cloud)).toEqual([['first']]);
});

it('writes a pending change when the app leaves the foreground', async () => {
  const { cloud, log, appActivity } = await backedUp();
  await log('second');
  appActivity.moveTo('inactive');
  await wait();
  appActivity.moveTo('background');
  await wait();
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
  expect(cloud.writes).toBe(2);
});

it('keeps a background task alive until that write ends, and adds none', async () => {
  const { backup, cloud, log, appActivity } = await backedUp();
  const finished = jest.fn();
  await log('second');
  cloud.afterUpload = gate();
  appActivity.moveTo('background');
  await wait();
  backup.finish().then(finished);
  await wait();
  expect(finished).not.toHaveBeenCalled();

  cloud.afterUpload.release();
  await wait();
  expect(finished).toHaveBeenCalled();
  expect(cloud.writes).toBe(2);
});

it('backs up ten-second visits, each at the next launch', async () => {
  let app = await backedUp();
  for (const note of ['second', 'third', 'unsent']) {
    await wait(5000);
    await app.log(note);
    await wait(5000);
    app = await app.relaunch();
    expect(app.state().name).toBe('waiting');
  }
  expect(notesIn(app.cloud)).toEqual([['first', 'second', 'third']]);
});

it('knows of a change though it was killed before it could note it', async () => {
  const { cloud, log, secureStore, relaunch } = await backedUp();
  secureStore.failure = new Error('killed');
  await log('second');
  secureStore.failure = null;
  await relaunch();
  await wait(1000);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it.each([
  ['at launch', app => app.relaunch()],
  [
    'on return',
    app => {
      ['background', 'active'].forEach(app.appActivity.moveTo);
      return app;
    },
  ],
])('writes a deleted file again %s, once Home is drawn', async (_, open) => {
  const before = await backedUp();
  before.cloud.files.clear();
  before.cloud.before.latest = jest.fn();
  const { cloud, state } = await open(before);
  await wait(300);
  expect(cloud.before.latest).not.toHaveBeenCalled();
  await wait(700);
  expect(notesIn(cloud)).toEqual([['first']]);
  expect(state().name).toBe('up-to-date');
});

it.each([
  ['a lapsed sign-in', true, ({ cloud }) => (cloud.before.latest = signedOut)],
  ['no connection', true, ({ network }) => network.setOnline(false)],
  [
    'an upload that never ends',
    false,
    ({ cloud }) => (cloud.before.upload = gate()),
  ],
])(
  'needs attention once %s has held a change for a day',
  async (_, isAtOnce, hinder) => {
    let app = await backedUp();
    const isNoticed = mayCatchUp =>
      needsAttention(app.status(), Date.now(), mayCatchUp);
    hinder(app);
    await app.log('second');
    await wait(DAY - 5000);
    app = await app.relaunch();
    await app.log('third');
    await wait(4000);
    expect(isNoticed(false)).toBe(false);
    await wait(1000);
    expect([isNoticed(true), isNoticed(false)]).toEqual([isAtOnce, true]);
  },
);

it('drops a pending change when it is turned off, and carries on when turned on', async () => {
  const { cloud, log, turn, status, relaunch } = await backedUp();
  const disconnect = jest.spyOn(cloud, 'disconnect');
  await log('second');
  await turn(false);
  await wait(60_000);
  expect(status().state.name).toBe('off');
  expect(disconnect).toHaveBeenCalled();
  expect(notesIn(cloud)).toEqual([['first']]);

  await (await relaunch()).turn(true);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it('stays off when a write ends after it was turned off', async () => {
  const { backup, cloud, turn, status } = await backedUp();
  cloud.afterUpload = gate();
  backup.backUpNow();
  await wait();
  await turn(false);
  cloud.afterUpload.release();
  await wait();
  expect(status().state.name).toBe('off');
});
