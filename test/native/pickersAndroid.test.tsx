import dateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import timeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, screen } from '@testing-library/react-native';
import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { drawField, FAR_ZONES, flyTo, tap } from '../support/pickers';

// Jest resolves files as iOS does, so Android's are named here.
jest.mock('@/components/picker/SystemPicker', () =>
  jest.requireActual('@/components/picker/SystemPicker.android'),
);
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual(
    '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
  ),
);
jest.mock('@react-native-community/datetimepicker/src/picker', () => {
  const load = mode =>
    jest.requireActual(
      `@react-native-community/datetimepicker/src/${mode}picker.android`,
    ).default;
  return { date: load('date'), time: load('time') };
});
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => require('../adapters/pickerDialog').createPickerDialog('dateSetAction'),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => require('../adapters/pickerDialog').createPickerDialog('timeSetAction'),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each(FAR_ZONES)(
  'the calendar shows and returns the day in %s',
  async (zone, noon) => {
    flyTo(zone);
    const changes = drawField(DateField, {
      value: '2026-01-01',
      min: '2025-12-01',
    });
    await tap('When');
    expect(dateDialog.shown).toMatchObject({
      value: noon('2026-01-01'),
      minimumDate: noon('2025-12-01'),
    });
    await act(async () => dateDialog.confirm(noon('2025-12-31')));
    expect(changes).toEqual(['2025-12-31']);
    expect(screen.getByText('Dec 31, 2025')).toBeOnTheScreen();
  },
);

test('a cancelled clock changes nothing, and opens again in UTC', async () => {
  flyTo('America/Nuuk');
  const changes = drawField(TimeField, { value: '22:30' });
  await tap('When');
  await act(() => timeDialog.dismiss());
  expect(changes).toEqual([]);

  await tap('When');
  const { value, timeZoneName } = timeDialog.shown;
  expect(timeZoneName).toBe('UTC');
  await act(async () => timeDialog.confirm(value + 3_600_000));
  expect(changes).toEqual(['23:30']);
});

test('the dialog closes with its field, as when the journal locks', async () => {
  drawField(DateField, { value: '2026-03-14' });
  await tap('When');
  expect(dateDialog.shown).not.toBeNull();
  screen.unmount();
  expect(dateDialog.shown).toBeNull();
});

test('a dialog that cannot open says so, and can be tried again', async () => {
  drawField(DateField, { value: null });
  dateDialog.hasActivity = false;
  await tap('When');
  expect(screen.getByText(/Try again/)).toBeOnTheScreen();

  dateDialog.hasActivity = true;
  await tap('When');
  expect(dateDialog.shown).not.toBeNull();
});
