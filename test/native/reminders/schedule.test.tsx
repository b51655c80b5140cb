import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createServices } from '@/services/createServices';
import { stampAt, stampFromWall } from '@/utils/time/stamps';
import { checkIn } from '../../support/launch';
import { openApp, press, see } from '../../support/phoneTour';
import { scratchFolder } from '../../support/scratchFolder';
import { createPhone } from './phone';

const at = (day, time) => new Date(stampFromWall(`2026-06-${day}`, time));
const wait = (ms = 1100) => act(() => jest.advanceTimersByTimeAsync(ms));

let phone;
let system;

beforeEach(() => {
  jest.useFakeTimers({ now: at('10', '09:00') });
  phone = createPhone(scratchFolder());
  system = phone.system;
});

async function launch() {
  const adapters = phone.startProcess();
  const services = createServices(adapters);
  await wait();
  return { ...services, adapters };
}

const logNow = ({ journal }) =>
  journal.save(checkIn('a', { occurredAt: stampAt(Date.now()) }));

const stored = async ({ settings }) => (await settings.read()).reminders;

test('nothing is asked or scheduled until a reminder is added, and then it is 20:00 for four weeks', async () => {
  const app = await launch();
  expect(system.permission).toBe('unasked');
  expect(system.due()).toEqual([]);

  await app.reminders.add();
  expect(system.permission).toBe('granted');
  expect(system.due()).toHaveLength(29);
  expect(system.due()[0]).toBe(at('10', '20:00').toISOString());

  jest.setSystemTime(at('10', '20:00'));
  await system.deliver();
  expect(system.shown).toMatchObject([{ title: 'How are you feeling?' }]);
  expect(system.shown[0].body).toBeUndefined();
  expect(system.shown[0].data).toEqual({});
});

test('five reminders stay within the system’s limit, and a sixth is not added', async () => {
  const app = await launch();
  await Promise.all(Array.from({ length: 6 }, app.reminders.add));
  const reminders = await stored(app);
  expect(reminders).toHaveLength(5);
  await Promise.all(
    reminders.map(({ id }, n) =>
      app.reminders.change(id, { time: `1${n}:00` }),
    ),
  );
  expect(app.reminders.schedule.getState().status).toBe('scheduled');
  expect(system.due()).toHaveLength(49);
});

test('a change leaves none of the old behind, and a time just past does not fire', async () => {
  const app = await launch();
  await app.reminders.add();
  const [{ id }] = await stored(app);
  await app.reminders.change(id, { time: '08:59', weekdays: [3] });
  expect(system.due().slice(0, 2)).toEqual(
    ['17', '24'].map(day => at(day, '08:59').toISOString()),
  );
  expect(system.due()).toHaveLength(4);
  await app.reminders.remove(id);
  expect(system.due()).toEqual([]);
});

test('an entry takes today’s away, after Save has returned, and deleting it brings it back', async () => {
  const app = await launch();
  await app.reminders.add();
  const before = system.due();
  await logNow(app);
  expect(system.due()).toEqual(before);

  // No timer runs once the app has left.
  app.adapters.appActivity.moveTo('background');
  await wait(0);
  expect(system.due()).toEqual(before.slice(1));

  await app.journal.deleteEntry('a');
  await wait();
  expect(system.due()).toEqual(before);
});

test('saving an entry clears a reminder that is showing', async () => {
  const app = await launch();
  await app.reminders.add();
  jest.setSystemTime(at('10', '20:05'));
  await system.deliver();
  expect(system.shown).toHaveLength(1);
  await logNow(app);
  await wait();
  expect(system.shown).toEqual([]);
});

test('a restart doubles nothing, arms what a forced stop dropped, and a return tops the plan up', async () => {
  await (await launch()).reminders.add();
  const before = system.due();
  system.forceStop();
  const app = await launch();
  expect(system.due()).toEqual(before);

  app.adapters.appActivity.moveTo('background');
  jest.setSystemTime(at('20', '09:00'));
  await system.deliver();
  expect(system.shown).toHaveLength(10);
  app.adapters.appActivity.moveTo('active');
  await wait();
  expect(system.due()).toHaveLength(29);
});

test('erasing the journal cancels them', async () => {
  const app = await launch();
  await app.reminders.add();
  await app.erase();
  await wait();
  expect(await stored(app)).toEqual([]);
  expect(system.due()).toEqual([]);
});

describe('the screen', () => {
  async function addOnScreen() {
    const adapters = phone.startProcess();
    await openApp(adapters);
    await press('Settings', 'Reminders');
    see('No reminders');
    await press('Add reminder');
    return async function leaveAndReturn() {
      act(() => adapters.appActivity.moveTo('background'));
      act(() => adapters.appActivity.moveTo('active'));
      await wait();
    };
  }

  test('says when the next one comes', async () => {
    await addOnScreen();
    see(/^Next: today at 8:00\sPM$/);
    await press('Wed');
    see(/^Next: tomorrow at/);
    await press('Thu');
    see(/^Next: Fri, Jun 12 at/);
    await press('Remove reminder 1');
    see('No reminders');
  });

  test('says that the permission was refused or taken away, and opens the system’s settings', async () => {
    system.answer = 'denied';
    const leaveAndReturn = await addOnScreen();
    see('Notifications are off');
    expect(screen.queryByText(/^Next/)).toBeNull();
    await press('Open system settings');
    expect(system.openSettings).toHaveBeenCalledTimes(1);

    system.permission = 'granted';
    await leaveAndReturn();
    see(/^Next: today/);
    expect(system.due()).toHaveLength(29);

    Object.assign(
      system,
      Platform.select({
        android: { isChannelOff: true },
        ios: { permission: 'denied' },
      }),
    );
    await leaveAndReturn();
    see('Notifications are off');
  });

  test('says that the system failed, and tries again', async () => {
    system.failure = new Error('The alarm service is busy');
    await addOnScreen();
    see('Reminders could not be set');
    system.failure = null;
    await press('Try again');
    see(/^Next: today/);
  });
});
