import {
  completionsOf,
  fewRowsOf,
  findName,
  firstChips,
  STARTER_TAGS,
  suggestNames,
  withChip,
} from '@/utils/tags/tagChoices';

test.each([
  ['Work', ' WORK '],
  ['Straße', 'STRASSE'],
  ['İş', 'iş'],
  ['café', 'cafe\u0301'],
])('%s is found by typing "%s"', (name, typed) => {
  expect(findName(['other', name], typed)).toBe(name);
  expect(suggestNames([`${name} too`, name], typed)[0]).toBe(name);
});

test.each([
  ['café', 'cafe'],
  ['sınır', 'sinir'],
])('%s is suggested for %s, but is another tag', (name, typed) => {
  expect(findName([name], typed)).toBeUndefined();
  expect(suggestNames([name], typed)).toEqual([name]);
});

test('names that start with the text come before those that only hold it', () => {
  const names = ['homework', 'sleep', 'workout', 'network', 'Work trip'];
  expect(suggestNames(names, 'work')).toEqual([
    'workout',
    'Work trip',
    'homework',
    'network',
  ]);
});

test('a few rows hold many short names or a couple of long ones, in order', () => {
  const numbered = length =>
    Array.from({ length: 300 }, (_, n) => String(n).padStart(length, '0'));
  expect(fewRowsOf(numbered(3))).toEqual(numbered(3).slice(0, 10));
  expect(fewRowsOf(numbered(30))).toEqual(numbered(30).slice(0, 2));
  expect(fewRowsOf(STARTER_TAGS)).toEqual(STARTER_TAGS);
});

test.each([
  ['wo', ['work', 'Workout']],
  [' WORKO', ['Workout']],
  ['cafe', ['Café']],
  ['WORK', []],
  ['out', []],
  ['works', []],
])('"%s" may be the start of %j', (typed, completions) => {
  expect(completionsOf(['work', 'Workout', 'Café', 'work'], typed)).toEqual(
    completions,
  );
});

test('unused starters are offered until there are six tags', () => {
  const chipsFor = names => firstChips(names.map(name => ({ name })));
  const five = ['Work', ...[...'abcd'].map(letter => letter.repeat(12))];
  expect(chipsFor([])).toEqual(STARTER_TAGS);
  expect(chipsFor(five)).toEqual([...five, ...STARTER_TAGS.slice(1)]);
  expect(chipsFor([...five, 'e'])).toEqual([...five, 'e']);
});

test('a chip joins at the end, or takes the place of its other spelling', () => {
  expect(withChip(['work', 'sleep'], 'rain')).toEqual([
    'work',
    'sleep',
    'rain',
  ]);
  expect(withChip(['work', 'sleep'], 'Work')).toEqual(['Work', 'sleep']);
});
