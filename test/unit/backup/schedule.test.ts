import { CloudError } from '@/services/backup/CloudError';
import {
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
  cloud.before.names = jest.fn();
  await log('private');
  await backup.backUpNow();
  appActivity.moveTo('background');
  network.setOnline(true);
  await wait(60_000);
  expect(status().phase).toBe('off');
  expect(cloud.before.names).not.toHaveBeenCalled();
  expect(cloud.writes).toBe(0);
});

it('goes from idle through running to idle, and notes the time', async () => {
  const { backup, status, relaunch } = await backedUp();
  await wait(5000);
  const phases = [status().phase];
  backup.state.subscribe(
    ({ phase }) => phase !== phases.at(-1) && phases.push(phase),
  );
  await backup.backUpNow();
  expect(phases).toEqual(['idle', 'running', 'idle']);

  const expected = { lastBackupAt: Date.now(), pending: false };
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
  cloud.afterPut = gate();
  backup.backUpNow();
  await wait();
  for (const note of ['second', 'third']) {
    await log(note);
    await wait(60_000);
  }
  expect(status().phase).toBe('running');
  expect(cloud.writes).toBe(2);

  cloud.afterPut.release();
  await wait(600_000);
  expect(cloud.writes).toBe(3);
  expect(notesIn(cloud)).toEqual([['first', 'second', 'third']]);
  expect(status()).toMatchObject({ phase: 'idle', pending: false });
});

it('stays idle offline, even when signed out, and writes on return', async () => {
  const { backup, cloud, log, status, network } = await backedUp();
  cloud.before.names = signedOut;
  network.setOnline(false);
  await log('second');
  const phases = new Set();
  backup.state.subscribe(({ phase }) => phases.add(phase));
  await backup.backUpNow();
  expect([...phases]).toEqual(['idle']);
  expect(status()).toMatchObject({ offline: true, obstacle: null });

  cloud.before.names = undefined;
  network.setOnline(true);
  await wait();
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
  expect(status()).toMatchObject({ phase: 'idle', offline: false });
});

it.each(['names', 'put'])(
  'fails and harms nothing when the cloud refuses %s',
  async operation => {
    const { backup, cloud, log, status, journal } = await backedUp();
    const { lastBackupAt } = status();
    cloud.before[operation] = refuse;
    await log('second');
    await wait(30_000);
    expect(status()).toMatchObject({
      phase: 'failed',
      obstacle: 'other',
      pending: true,
      lastBackupAt,
    });
    expect(notesIn(cloud)).toEqual([['first']]);
    expect((await journal.overview()).entryCount).toBe(2);

    cloud.before[operation] = undefined;
    await backup.backUpNow();
    expect(status()).toMatchObject({ phase: 'idle', obstacle: null });
  },
);

it('asks for a sign-in when it is turned on, and never by itself', async () => {
  const { cloud, turn, log, status, backup } = await launch();
  cloud.before.names = signedOut;
  cloud.connect = jest.fn(async () => false);
  await turn(true);
  await log('first');
  await wait(30_000);
  expect(cloud.connect).toHaveBeenCalledTimes(1);
  expect(status()).toMatchObject({ phase: 'failed', obstacle: 'signed-out' });

  cloud.connect = refuse;
  await expect(backup.connect()).rejects.toThrow('Cloud unavailable');
  cloud.connect = async () => delete cloud.before.names;
  await backup.connect();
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
  cloud.afterPut = gate();
  appActivity.moveTo('background');
  await wait();
  backup.finish().then(finished);
  await wait();
  expect(finished).not.toHaveBeenCalled();

  cloud.afterPut.release();
  await wait();
  expect(finished).toHaveBeenCalled();
  expect(cloud.writes).toBe(2);
});

it('remembers a pending change across a restart', async () => {
  const { cloud, log, relaunch } = await backedUp();
  await log('second');
  expect((await relaunch()).status().pending).toBe(true);
  await wait(30_000);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it('drops a pending change when it is turned off, and carries on when turned on', async () => {
  const { cloud, log, turn, status, relaunch } = await backedUp();
  const disconnect = jest.spyOn(cloud, 'disconnect');
  await log('second');
  await turn(false);
  await wait(60_000);
  expect(status().phase).toBe('off');
  expect(disconnect).toHaveBeenCalled();
  expect(notesIn(cloud)).toEqual([['first']]);

  await (await relaunch()).turn(true);
  expect(notesIn(cloud)).toEqual([['first', 'second']]);
});

it('stays off when a write ends after it was turned off', async () => {
  const { backup, cloud, turn, status } = await backedUp();
  cloud.afterPut = gate();
  backup.backUpNow();
  await wait();
  await turn(false);
  cloud.afterPut.release();
  await wait();
  expect(status().phase).toBe('off');
});
