import fs from 'node:fs';
import path from 'node:path';
import { createLock } from '@/services/lock';
import { createTestAppActivity } from '../../adapters/appActivity';
import { createTestAuthenticator } from '../../adapters/authenticator';
import { createTestDatabaseHost } from '../../adapters/databaseHost';
import { createTestSecureStore } from '../../adapters/secureStore';
import { FAULTS } from '../../adapters/sqliteDriver';
import { launchOn } from '../../support/launch';
import { scratchFolder } from '../../support/scratchFolder';

let folder, secureStore, authenticator;

const settle = () => jest.advanceTimersByTimeAsync(0);
const moveClock = ms => jest.setSystemTime(Date.now() + ms);

async function launch() {
  const app = launchOn(createTestDatabaseHost(folder));
  const appActivity = createTestAppActivity();
  const { moveTo } = appActivity;
  const lock = createLock({ ...app, authenticator, secureStore, appActivity });
  const statuses = new Set();
  lock.state.subscribe(({ status }) => statuses.add(status));
  lock.start();
  await app.storage.start();
  await settle();
  return {
    ...app,
    lock,
    statuses,
    moveTo,
    now: lock.state.getState,
    leaveFor(ms) {
      moveTo('inactive');
      moveTo('background');
      moveClock(ms);
      moveTo('active');
    },
  };
}

async function launchAndTurnOn() {
  const app = await launch();
  await app.lock.setEnabled(true);
  return app;
}

/** Leaves the next prompt open until the function returned is given its result. */
function holdPrompt() {
  let answer;
  authenticator.result = new Promise(resolve => (answer = resolve));
  return result => {
    answer(result);
    return settle();
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  folder = scratchFolder();
  secureStore = createTestSecureStore();
  authenticator = createTestAuthenticator();
});

describe('at launch', () => {
  test('a lock that is off asks nothing', async () => {
    expect((await launch()).now()).toMatchObject({
      status: 'unlocked',
      isEnabled: false,
    });
    expect(authenticator.prompts).toEqual([]);
  });

  test.each([
    ['both copies of the flag are on', () => {}],
    ['encrypted storage has lost the flag', () => secureStore.values.clear()],
    [
      'the database has lost it',
      app => app.settings.update({ lockEnabled: false }),
    ],
    [
      'the journal cannot be opened',
      () => fs.truncateSync(path.join(folder, 'huefelt-1.sqlite')),
    ],
  ])('it is never unlocked when %s', async (_, change) => {
    await change(await launchAndTurnOn());
    expect([...(await launch()).statuses]).toEqual(['checking', 'locked']);
  });

  test('an unreadable flag locks, without turning the lock on for good', async () => {
    await launch();
    secureStore.failure = new Error('keychain');
    expect((await launch()).now().status).toBe('locked');
    secureStore.failure = null;
    expect((await launch()).now().status).toBe('unlocked');
  });

  test('a new install clears a flag that the keychain kept', async () => {
    await launchAndTurnOn();
    folder = scratchFolder();
    expect((await launch()).now().status).toBe('unlocked');
    expect((await launch()).now().status).toBe('unlocked');
  });
});

describe('with a damaged journal', () => {
  test('damage met during the first launch leaves the lock on', async () => {
    const app = await launchAndTurnOn();
    app.leaveFor(60_000);
    app.host.intercept(() => Promise.reject(new Error(FAULTS.corrupt)));
    await expect(app.journal.tags()).rejects.toThrow();
    await settle();
    expect(app.now().status).toBe('locked');
    expect(secureStore.values.size).toBe(1);
  });

  test('starting afresh keeps the lock on, in both places, and does not ask twice', async () => {
    await launchAndTurnOn();
    fs.truncateSync(path.join(folder, 'huefelt-1.sqlite'));
    const app = await launch();
    await app.lock.unlock();
    await app.storage.startAfresh();
    await settle();
    expect(app.now()).toMatchObject({ status: 'unlocked', isEnabled: true });
    expect(await app.settings.read()).toMatchObject({ lockEnabled: true });
  });
});

describe('leaving the app', () => {
  test.each([
    [59_999, 'unlocked'],
    [60_000, 'locked'],
    [-1, 'locked'],
  ])('for %i ms leaves it %s', async (ms, status) => {
    const app = await launchAndTurnOn();
    app.leaveFor(ms);
    expect(app.now().status).toBe(status);
  });

  test('short absences do not add up', async () => {
    const app = await launchAndTurnOn();
    app.leaveFor(40_000);
    app.leaveFor(40_000);
    expect(app.now().status).toBe('unlocked');
  });

  test('does nothing while the lock is off', async () => {
    const app = await launch();
    app.leaveFor(3_600_000);
    app.moveTo('inactive');
    expect(app.now()).toMatchObject({ status: 'unlocked', isCovered: false });
  });

  test('the app switcher covers it, but does not lock it', async () => {
    const app = await launchAndTurnOn();
    app.moveTo('inactive');
    expect(app.now().isCovered).toBe(true);
    moveClock(120_000);
    app.moveTo('active');
    expect(app.now()).toMatchObject({ status: 'unlocked', isCovered: false });
  });

  test('the cover is not lifted before it locks', async () => {
    const app = await launchAndTurnOn();
    app.moveTo('background');
    const exposed = [];
    app.lock.state.subscribe(s =>
      exposed.push(s.status === 'unlocked' && !s.isCovered),
    );
    app.leaveFor(60_000);
    expect(new Set(exposed)).toEqual(new Set([false]));
  });

  test("a slow prompt's own trip to the background does not count", async () => {
    await launchAndTurnOn();
    const app = await launch();
    const answer = holdPrompt();
    void app.lock.unlock();
    app.moveTo('background');
    moveClock(90_000);
    await answer('verified');
    app.moveTo('active');
    expect(app.now()).toMatchObject({ status: 'unlocked', isCovered: false });
  });

  test('a prompt left open does not excuse a long absence', async () => {
    const app = await launchAndTurnOn();
    const answer = holdPrompt();
    void app.lock.setEnabled(false);
    app.leaveFor(3_600_000);
    expect(app.now().isCovered).toBe(true);
    await answer('cancelled');
    expect(app.now()).toMatchObject({ status: 'locked', isEnabled: true });
  });
});

describe('unlocking', () => {
  let app;

  beforeEach(async () => {
    await launchAndTurnOn();
    authenticator = createTestAuthenticator();
    app = await launch();
  });

  test.each(['cancelled', 'failed', 'unavailable'])(
    'stays locked after a %s prompt, until a retry',
    async refusal => {
      authenticator.result = refusal;
      await app.lock.unlock();
      expect(app.now()).toMatchObject({ status: 'locked', refusal });
      authenticator.result = 'verified';
      await app.lock.unlock();
      expect(app.now()).toMatchObject({ status: 'unlocked', refusal: null });
      expect(authenticator.prompts).toEqual(['unlock', 'retry']);
    },
  );

  test('two quick taps start one prompt', async () => {
    await Promise.all([app.lock.unlock(), app.lock.unlock()]);
    expect(authenticator.prompts).toEqual(['unlock']);
  });

  test('a device with no passcode opens, and can turn the lock off but not on', async () => {
    authenticator.result = 'no-passcode';
    await app.lock.unlock();
    await app.lock.setEnabled(false);
    await expect(app.lock.setEnabled(true)).rejects.toThrow('still off');
    expect(app.now()).toMatchObject({ status: 'unlocked', isEnabled: false });
  });
});

describe.each([true, false])('setting it to %s', wanted => {
  let app;

  beforeEach(async () => {
    app = await (wanted ? launch() : launchAndTurnOn());
  });

  test('takes a successful prompt, and lasts', async () => {
    authenticator.result = 'cancelled';
    await app.lock.setEnabled(wanted);
    authenticator.result = 'failed';
    await expect(app.lock.setEnabled(wanted)).rejects.toThrow(
      'could not confirm',
    );
    expect(app.now().isEnabled).toBe(!wanted);

    authenticator.result = 'verified';
    await app.lock.setEnabled(wanted);
    expect(app.now().isEnabled).toBe(wanted);
    expect((await launch()).now().isEnabled).toBe(wanted);
  });

  test('on a full disk says so, and shows what the next launch will do', async () => {
    app.host.intercept(statement => {
      if (statement.startsWith('REPLACE')) {
        throw new Error(FAULTS.full);
      }
    });
    await expect(app.lock.setEnabled(wanted)).rejects.toMatchObject({
      code: 'full',
    });
    expect(app.now().isEnabled).toBe(!wanted);
    expect((await launch()).now().isEnabled).toBe(!wanted);
  });
});
