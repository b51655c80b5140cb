import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createServices } from '@/services/createServices';
import { today } from '@/utils/time/stamps';
import { App } from '../../App';
import { createStandIns } from '../adapters';
import { FAULTS } from '../support/database';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

let standIns;
let services;

const button = name => screen.findByRole('button', { name });
const note = () => screen.getByLabelText('Note');
const type = text => act(async () => fireEvent.changeText(note(), text));
const pass = time => act(() => jest.advanceTimersByTimeAsync(time));
const moveTo = presence =>
  act(async () => standIns.appActivity.moveTo(presence));
const hardwareBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const draftNotes = async () =>
  (await act(() => services.journal.drafts())).map(draft => draft.note);

async function press(name, times = 1) {
  const control = await button(name);
  await act(async () => {
    for (let n = 0; n < times; n++) {
      fireEvent.press(control);
    }
  });
}

async function openForm() {
  for (const name of ['New entry', /^Sadness/, /^Alone/, /^Lonely/]) {
    await press(name);
  }
  await button('Save');
}

function fillDisk() {
  standIns.databaseHost.intercept(statement => {
    if (/^\s*(INSERT|REPLACE)/.test(statement)) {
      throw new Error(FAULTS.full);
    }
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-03-14T12:10:00Z') });
  standIns = createStandIns();
  services = createServices(standIns);
  render(<App services={services} />);
});

test('"+", Sadness, Alone, Lonely and Save log one entry, however often Save is tapped', async () => {
  await screen.findByText('Log your first feeling');
  await openForm();
  await press('Save', 2);

  await screen.findByText('Entry saved');
  expect(await button('Undo')).toBeOnTheScreen();
  expect(await screen.findByTestId('entry-row')).toHaveTextContent(/^Lonely/);
  expect(await services.journal.day(today())).toMatchObject([
    { emotionId: 'lonely', note: '', tagIds: [] },
  ]);
  expect(await services.journal.tags()).toEqual([]);
  expect(standIns.haptics.felt).toEqual([
    'selection',
    'selection',
    'selection',
    'success',
  ]);
});

test('hardware back climbs the wheel, and asks before leaving an edited form', async () => {
  for (const name of ['New entry', /^Sadness/, /^Alone/]) {
    await press(name);
  }
  for (const name of [/^Hurt/, /^Joy/, 'New entry']) {
    await hardwareBack();
    expect(await button(name)).toBeOnTheScreen();
  }

  await openForm();
  await type('Not yet');
  await hardwareBack();
  await press('Keep editing');
  expect(await draftNotes()).toEqual(['Not yet']);

  await type('Not yet, or ever');
  await hardwareBack();
  await press('Discard');
  await button('New entry');
  await pass(1000);
  expect(await draftNotes()).toEqual([]);
});

test('a swipe back on iOS is held, and asks too', async () => {
  await openForm();
  await type('Not yet');
  const held = screen
    .UNSAFE_getAllByProps({ preventNativeDismiss: true })
    .at(-1);
  fireEvent(held, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await press('Keep as draft');
  expect(await button(/Continue your entry/)).toHaveTextContent(/Not yet/);
});

test('a draft is never half a second behind, and is whole on leaving the foreground or unmounting', async () => {
  await openForm();
  for (let length = 1; length <= 20; length++) {
    await type('a'.repeat(length));
    await pass(100);
    const [stored = ''] = await draftNotes();
    expect(length - stored.length).toBeLessThan(5);
  }

  await type('The phone');
  await type('The phone rang');
  await moveTo('inactive');
  expect(await draftNotes()).toEqual(['The phone rang']);

  await type('The phone rang, and then');
  screen.unmount();
  expect(await draftNotes()).toEqual(['The phone rang, and then']);
});

test('typing a note redraws nothing but its field', async () => {
  await openForm();
  const drawn = () =>
    ['Cancel', 'Change emotion', /Change time/, 'work', 'Save'].map(
      name => screen.getByLabelText(name).props,
    );
  const before = drawn();
  for (const text of ['a', 'ab', 'abc']) {
    await type(text);
    await pass(400);
  }
  drawn().forEach((props, index) => expect(props === before[index]).toBe(true));
});

test('a note outlasts a full disk and the lock together', async () => {
  await openForm();
  await act(() => services.lock.setEnabled(true));
  fillDisk();
  await type('Every word');
  await press('Save');
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();

  await moveTo('background');
  await pass(61_000);
  await moveTo('active');
  await press('Unlock');
  await press(/Continue your entry/);
  standIns.databaseHost.intercept(null);
  await press('Save');
  expect(await screen.findByTestId('entry-row')).toHaveTextContent(
    /Every word/,
  );
  await waitFor(() =>
    expect(screen.queryByText('Continue your entry')).toBeNull(),
  );
});

test('what is typed during a slow save is kept as a draft of the entry', async () => {
  await openForm();
  await type('Saved');
  let finish;
  const slowDisk = new Promise(resolve => (finish = resolve));
  standIns.databaseHost.intercept(() => slowDisk);
  await press('Save');
  await type('Saved, and more');
  await act(async () => finish());

  expect(await screen.findByTestId('entry-row')).toHaveTextContent(/Saved$/);
  expect(await draftNotes()).toEqual(['Saved, and more']);
});
