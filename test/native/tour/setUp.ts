import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { sampleJournal } from '../../../dev/sample';
import { createStandIns } from '../../adapters';
import { press, see } from '../../support/phoneTour';

// The tests in this folder visit every screen, sheet and dialog. Each runs twice:
// with iOS's files, and with Android's.

export let standIns;
export let journal;
export let complaints;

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

export async function openAndClosePicker(label, mode) {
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
