import { fireEvent, screen } from '@testing-library/react-native';
import { DateField } from '@/components/DateField';
import { TimeField } from '@/components/TimeField';
import { drawField, FAR_ZONES, flyTo, tap } from '../support/pickers';

const picker = () => screen.UNSAFE_queryByType('RNDateTimePicker');
const choose = timestamp =>
  fireEvent(picker(), 'change', { nativeEvent: { timestamp } });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2026-04-01T10:30Z') }));
afterEach(() => jest.restoreAllMocks());

test.each(FAR_ZONES)(
  'the calendar shows and returns the day in %s',
  async (zone, noon) => {
    flyTo(zone);
    const changes = drawField(DateField, {
      value: '2026-03-14',
      max: '2026-03-20',
    });
    await tap('When');
    expect(picker().props).toMatchObject({
      mode: 'date',
      date: noon('2026-03-14'),
      maximumDate: noon('2026-03-20'),
    });

    choose(noon('2026-03-01'));
    await tap('Done');
    expect(changes).toEqual(['2026-03-01']);
    expect(picker()).toBeNull();
    expect(screen.getByLabelText('When')).toHaveAccessibilityValue({
      text: 'Mar 1, 2026',
    });
  },
);

test('the wheels run in UTC, so every time on the clock can be chosen', async () => {
  flyTo('America/Nuuk');
  const changes = drawField(TimeField, { value: '22:30' });
  await tap('When');
  const { date, timeZoneName } = picker().props;
  expect([timeZoneName, new Date(date).getUTCHours()]).toEqual(['UTC', 22]);
  choose(date + 3_600_000);
  expect(changes).toEqual(['23:30']);
});

test.each([
  [{}, '2026-04-02'],
  [{ max: '2025-06-01' }, '2025-06-01'],
  [{ min: '2027-01-01', max: '2025-06-01' }, '2025-06-01'],
])(
  'an empty field bounded by %j takes the day it opens on, and can be cleared',
  async (bounds, day) => {
    flyTo('Pacific/Kiritimati');
    const changes = drawField(DateField, {
      value: null,
      optional: true,
      ...bounds,
    });
    await tap('When');
    await tap('Done');
    await tap('Clear When');
    expect(changes).toEqual([day, null]);
  },
);
