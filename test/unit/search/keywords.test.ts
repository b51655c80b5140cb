import { datesNamedBy, parseKeywords } from '@/utils/search/keywords';
import { NO_FILTERS, withOrderedDates } from '@/utils/search/searchQuery';

test.each([
  ['', []],
  ['  Long\u3000COMMUTE long ', ['long', 'commute']],
  ['a "Long  commute" home', ['a', 'long commute', 'home']],
  ['“long commute”', ['long commute']],
  ['"long commute', ['"long', 'commute']],
  ['"a b" 5"', ['a b', '5"']],
  ['"" " "', []],
  ['a AND -b*', ['a', 'and', '-b*']],
])('the keywords of %j are %j', (text, keywords) => {
  expect(parseKeywords(text)).toEqual(keywords);
});

test.each([
  ['2024-02', { from: '2024-02-01', to: '2024-02-29' }],
  ['2026-03-14', { from: '2026-03-14', to: '2026-03-14' }],
  ['2026', null],
  ['2026-13', null],
  ['2026-02-30', null],
])('%s names the days %j', (keyword, dates) => {
  expect(datesNamedBy(keyword)).toEqual(dates);
});

test('a backwards range is put right, and an open one left alone', () => {
  const range = (from, to) => ({ ...NO_FILTERS, from, to });
  expect(withOrderedDates(range('2026-05-01', '2026-03-01'))).toEqual(
    range('2026-03-01', '2026-05-01'),
  );
  expect(withOrderedDates(range('2026-05-01', null))).toEqual(
    range('2026-05-01', null),
  );
});
