import { locale } from '@/services/platform/locale';

jest.mock('react-native-localize', () => ({
  getCountry: () => 'NZ',
  uses24HourClock: () => false,
}));

afterEach(() => jest.restoreAllMocks());

test("the region and the clock are the phone's", () => {
  expect([locale.region(), locale.uses24HourClock()]).toEqual(['NZ', false]);
});

test('an iPhone with Persian digits, where the library always says 12 hours, is left to its language', () => {
  jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValue('۲۰');
  expect(locale.uses24HourClock()).toBeNull();
});
