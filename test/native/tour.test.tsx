import fs from 'node:fs';
import path from 'node:path';
import '@shopify/flash-list/jestSetup';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { today } from '@/utils/stamps';
import { sampleJournal } from '../../dev/sample';
import { createStandIns } from '../adapters';
import { launch } from '../support/launch';
import { fill, openApp, press, see } from '../support/phoneTour';
import { scratchFolder } from '../support/scratchFolder';

// Every screen, sheet and dialog. It runs twice: with iOS's files, and with Android's.

jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('../adapters/pickerDialog').createPickerDialog('dateSetAction'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('../adapters/pickerDialog').createPickerDialog('timeSetAction'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

let standIns;
let journal;
let complaints;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-03-14T12:10:00Z') });
  standIns = createStandIns();
  journal = sampleJournal({ entries: 14, perDay: 2, lastDate: '2026-03-12' });
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(words.join(' ')));
  }
});

afterEach(() => expect(complaints).toEqual([]));

async function openAndClosePicker(label, mode) {
  await press(label);
  if (Platform.OS === 'ios') {
    expect(screen.UNSAFE_getByType('RNDateTimePicker').props.mode).toBe(
      mode.toLowerCase(),
    );
    see('Done');
    await press('Done');
  } else {
    const dialog = require(
      `@react-native-community/datetimepicker/src/specs/NativeModule${mode}Picker`,
    );
    expect(await act(() => dialog.dismiss())).toBe(true);
  }
}

test('an empty journal', async () => {
  await openApp(standIns);
  see('Log your first feeling');
  await press('Search');
  see('Nothing to search yet');
  await press('Insights');
  see('Log entries to see your vocabulary');
  await press('Settings', 'Tags');
  see('No tags yet');
});

test('Home, a month, a day and an entry', async () => {
  await openApp(standIns, journal);
  await press('Joy');
  see(/^Joy on \d+ days?$/);
  await press('2026, choose a year');
  see('Choose a year');
  await press('Done', 'March 2026');
  see("The month's mix");
  await press(/^March 12, 2026/);
  see('Add for this day');
  await press(/^\d+:\d\d/);
  see('Edit entry');
  await press('Delete');
  see('Delete this entry?');
  await press('Delete');
  see('Entry deleted');
});

test('the wheel, the finder and the form', async () => {
  const services = await openApp(standIns, journal);
  await press('New entry');
  see('How do you feel?');
  await press('Sadness');
  see('What kind of sadness?');
  await press('Alone');
  see('Which one does your body recognise?');
  await press(/^Lonely/, 'Change emotion');
  await fill('Find a feeling', 'calm');
  see(/^Nearest: Calm/);
  await press(/^Calm/);
  await openAndClosePicker('Date', 'Date');
  await openAndClosePicker('Time', 'Time');
  await press('New tag');
  await fill('Tag name', 'allotment');
  await press('Add “allotment”', 'Write in full screen');
  await fill('Note', 'Dug all afternoon');
  see('Calm');
  await press('Leave full screen', 'Cancel');
  see('Discard this entry?');
  await press('Keep as draft');
  see('Continue your entry');
  await press('Continue your entry', 'Save');
  see('Entry saved');
  expect(await services.journal.day(today())).toMatchObject([
    { emotionId: 'calm', tagNames: ['allotment'] },
  ]);
});

test('Search with its sheets, and Insights', async () => {
  await openApp(standIns, journal);
  await press('Search');
  see('14 entries');
  for (const [opener, title] of [
    ['Emotion filter', 'Emotions'],
    ['Tag filter', 'Tags'],
    ['Jump to', 'Newest'],
    [/^Feelings in these entries/, 'How it felt'],
  ]) {
    await press(opener);
    see(title);
    await press('Done');
  }
  await press('Date filter');
  see('Dates');
  await openAndClosePicker('From', 'Date');
  await press('Last year', 'Done');
  see('No matching entries');
  await press('Insights');
  see('Most named');
});

test('Tags, Diagnostics and About', async () => {
  const [{ name: first }, { name: second }] = journal.tags;
  await openApp(standIns, journal);
  await press('Settings', 'Dark', 'Tags');
  await fill('Filter tags', first);
  await press(`Rename ${first}`);
  see(`Rename “${first}”`);
  await fill('Tag name', second);
  await press('Save');
  see(`Merge into “${second}”?`);
  await press('Merge', `Delete ${second}`);
  see(`Delete “${second}”?`);
  await press('Cancel', 'Back', 'Diagnostics', 'Exact payload');
  see('Exactly what is recorded');
  await press('Back', 'About', 'Licences');
  see('react-native');
});

test('import, backup, erasing and the lock', async () => {
  const text = JSON.stringify(sampleJournal({ entries: 3, seed: 2 }));
  standIns.backupStore.files.set('huefelt-backup-0a1b2c3d.json', {
    text,
    savedAt: Date.now(),
  });
  await openApp(standIns, journal);
  standIns.files.chosen = 'not a journal';
  await press('Settings', 'Import JSON');
  see('Nothing was imported');
  standIns.files.chosen = text;
  await press('Close', 'Import JSON');
  see('Import into your journal?');
  await press('Import');
  see('Imported 3 entries');
  await press('Cloud backup', 'Replace backup');
  see('Replace the backup?');
  await press('Cancel', 'Biometric lock', 'Erase journal');
  see('Erase your journal?');

  await act(async () => {
    standIns.appActivity.moveTo('background');
    jest.setSystemTime(Date.now() + 61_000);
    standIns.appActivity.moveTo('active');
  });
  see('Your journal is locked');
  await press('Unlock');
  see('Year in Pixels');
});

test('a damaged file, and what is kept of it', async () => {
  const folder = scratchFolder();
  await launch(folder);
  const name = fs.readdirSync(folder).find(file => file.endsWith('.sqlite'));
  fs.writeFileSync(path.join(folder, name), 'x'.repeat(4096));
  await openApp(createStandIns(folder));
  see('Your journal file is damaged');
  await press('Start afresh');
  see('Start an empty journal?');
  await press('Start afresh', 'Settings', 'Delete the old file');
  see('Delete the old file?');
});

test('a screen that fails to draw', async () => {
  const services = await openApp(standIns);
  jest.spyOn(services.journal, 'day').mockResolvedValueOnce([{}]);
  await press('March 2026', /^March 12, 2026/);
  see('Something went wrong');
  // React reports what its boundary caught.
  expect(complaints.splice(0)).toHaveLength(1);
  await press('Try again');
  see('Year in Pixels');
});
