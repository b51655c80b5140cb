import { datesOfKeywords } from '@/utils/search/dateKeywords';
import { parseKeywords } from '@/utils/search/keywords';
import { NO_FILTERS, withOrderedDates } from '@/utils/search/searchQuery';

test.each([
  ['', []],
  ['  Long\u3000COMMUTE long ', ['long', 'commute']],
  ['a "Long  commute" home', ['a', 'long commute', 'home']],
  ['“long commute”', ['long commute']],
  ['"long comm', ['long comm']],
  ['5" by 3" card', ['5"', 'by', '3"', 'card']],
  ['"', ['"']],
  ['"a b" 5"', ['a b', '5"']],
  ['"" " "', []],
  ['a AND -b*', ['a', 'and', '-b*']],
])('the keywords of %j are %j', (text, keywords) => {
  expect(parseKeywords(text)).toEqual(keywords);
});

const days = (from, to = from) => ({ from, to });
const YEAR = days('2026-01-01', '2026-12-31');
const MARCH = days('2026-03-01', '2026-03-31');
const DAY = days('2026-03-14');

test.each([
  ['2026', [YEAR]],
  ['2024-02', [days('2024-02-01', '2024-02-29')]],
  ['2026-03-14', [DAY]],
  ['March 2026', [MARCH, YEAR]],
  ['work mar 2026', [null, MARCH, YEAR]],
  ['2026 Mar.', [YEAR, MARCH]],
  ['"March 2026"', [MARCH]],
  ['14th March 2026', [DAY, MARCH, YEAR]],
  ['March 14, 2026', [MARCH, DAY, YEAR]],
  ['32 March 2026', [null, MARCH, YEAR]],
  ['market 2026', [null, YEAR]],
  ['"in 2026"', [null]],
  ['march', [null]],
  ['2026-13', [null]],
  ['2026-02-30', [null]],
])('the keywords of %s stand for the days %j', (text, dates) => {
  expect(datesOfKeywords(parseKeywords(text))).toEqual(dates);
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
