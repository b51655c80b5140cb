import { activeFilters } from '@/screens/SearchScreen/filters';
import { hasFilters, NO_FILTERS } from '@/utils/search/searchQuery';

test.each([
  [{ weekdays: [0] }, 'Sun'],
  [{ weekdays: [3, 1] }, 'Mon, Wed'],
  [{ weekdays: [1, 2, 3, 4, 5, 6] }, 'Except Sun'],
  [{ partsOfDay: ['night', null] }, 'Night, No time given'],
  [{ partsOfDay: ['afternoon', 'evening', 'night', null] }, 'Except Morning'],
  [{ withoutTagIds: ['w'] }, 'Without work'],
  [{ months: ['2026-03'] }, 'March 2026'],
  [{ months: ['2026-03', '2026-05'] }, '2 months only'],
])('%j shows as the chip %j, which takes it off', (given, label) => {
  const filters = { ...NO_FILTERS, ...given };
  const chips = activeFilters(
    filters,
    [{ id: 'w', name: 'work' }],
    '2026-05-01',
  );
  expect(chips).toMatchObject([{ label }]);
  expect(hasFilters(filters)).toBe(true);
  expect(hasFilters({ ...filters, ...chips[0].removal })).toBe(false);
});
