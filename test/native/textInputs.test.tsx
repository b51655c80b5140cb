import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { today } from '@/utils/time/stamps';
import { createPhoneInput } from '../adapters/phoneInput';
import { fill, openApp, press } from '../support/phoneTour';
import { journal, standIns } from './tour/setUp';

const setTheme = (services, theme) =>
  act(() => services.settings.update({ theme }));

test("as on a phone, an uncontrolled input loses an edit when its text's style changes", async () => {
  const note = color => (
    <TextInput aria-label="Note" defaultValue="Old" style={{ color }} />
  );
  render(note('black'));
  const input = createPhoneInput('Note');
  await input.type(' and new');
  screen.rerender(note('black'));
  expect(input.shownText()).toBe('Old and new');
  screen.rerender(note('white'));
  expect(input.shownText()).toBe('Old');
});

test.each([
  ['a saved note', ['Save', /^Lonely/]],
  ['a resumed draft', ['Cancel', 'Keep as draft', /^Continue your entry/]],
])('an edit of %s outlasts full screen and dark mode', async (_, reopen) => {
  const services = await openApp(standIns);
  await press('New entry', 'Sadness', /^Alone/, /^Lonely/);
  await fill('Note', 'One');
  await press(...reopen);

  const note = createPhoneInput('Note');
  await note.type(' two');
  await press('Write in full screen');
  await note.type(' three');
  await setTheme(services, 'dark');
  await note.type(' four');
  await press('Save');
  expect(await services.journal.day(today())).toMatchObject([
    { note: 'One two three four' },
  ]);
});

test('every other input keeps its text when the theme changes', async () => {
  const services = await openApp(standIns, journal);
  async function expectTextKept(label) {
    const input = createPhoneInput(label);
    await input.type('a');
    await setTheme(services, 'dark');
    await input.type('b');
    await setTheme(services, 'light');
    expect([label, input.shownText()]).toEqual([label, 'ab']);
    await fill(label, '');
  }

  await press('Search');
  await expectTextKept('Search entries');
  await press('Home', 'New entry');
  await expectTextKept('Find a feeling');
  await press('Sadness', /^Alone/, /^Lonely/, 'New tag');
  await expectTextKept('Your word');
  await expectTextKept('Tag name');
});
