import { act, screen } from '@testing-library/react-native';
import { recordsOf } from '../../support/reports';
import { checkIn } from '../../support/launch';
import { fill, openApp, press, see, settle } from '../../support/phoneTour';
import { scratchFolder } from '../../support/scratchFolder';
import { createPhone } from './phone';

const LINK = 'huefelt://new-entry';
const DAY = 86_400_000;

let phone;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-06-10T09:00:00Z') });
  phone = createPhone(scratchFolder());
});

async function happen(event) {
  await act(async () => event());
  await settle();
}

async function launch(url?, prepare?) {
  const adapters = phone.startProcess(url);
  prepare?.(adapters);
  const services = await openApp(adapters);
  await happen(services.wheelRequests.checkLaunch);
  return { ...services, adapters };
}

async function ring() {
  jest.setSystemTime(Date.now() + DAY);
  await phone.system.deliver();
}

const wheels = () => screen.queryAllByLabelText('Find a feeling');

test('a tap on a reminder opens the wheel from a cold start, where a familiar feeling is two taps', async () => {
  const first = await launch();
  await happen(() => first.journal.save(checkIn('a')));
  await happen(first.reminders.add);
  expect(wheels()).toHaveLength(0);
  screen.unmount();
  phone.system.endProcess();
  await ring();
  await phone.system.tap();

  const app = await launch();
  expect(wheels()).toHaveLength(1);
  await press('Log Lonely again', 'Save');
  see('Entry saved');
  expect(wheels()).toHaveLength(0);
  await happen(app.diagnostics.share);
  expect(recordsOf(app.adapters.files.shared[0].text)).toContainEqual({
    name: 'entry_saved',
    route: 'reminder',
    count: '1',
  });
});

test('a link opens one wheel over Home, from a cold start or another tab, and carries nothing in', async () => {
  await launch(`${LINK}?emotionId=calm&note=planted`);
  expect(wheels()).toHaveLength(1);
  expect(screen.queryByLabelText('Note')).toBeNull();
  await press('Close', 'Settings', 'About');

  await happen(() => phone.openLink('huefelt://new-entry-elsewhere'));
  expect(wheels()).toHaveLength(0);
  await happen(() => phone.openLink(LINK));
  await happen(() => phone.openLink(LINK));
  expect(wheels()).toHaveLength(1);
  await press('Close');
  see('Log your first feeling');
});

test('it never replaces a form that is open', async () => {
  await launch();
  await press('New entry', 'Peace', /^Restful/, /^Calm/);
  await fill('Note', 'Half a thought');
  await happen(() => phone.openLink(LINK));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('with the lock on, the wheel comes after unlocking, and a handled tap does not come again', async () => {
  const { adapters, ...app } = await launch();
  await happen(app.reminders.add);
  await happen(() => app.lock.setEnabled(true));
  await happen(() => adapters.appActivity.moveTo('background'));
  await ring();
  expect(wheels()).toHaveLength(0);

  adapters.authenticator.result = 'cancelled';
  await happen(phone.system.tap);
  await happen(() => adapters.appActivity.moveTo('active'));
  expect(app.lock.state.getState().status).toBe('locked');
  expect(wheels()).toHaveLength(0);

  adapters.authenticator.result = 'verified';
  await happen(app.lock.unlock);
  expect(wheels()).toHaveLength(1);

  await press('Close');
  await happen(app.wheelRequests.checkLaunch);
  expect(wheels()).toHaveLength(0);
});
