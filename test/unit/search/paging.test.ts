import { openSearch, queryOf } from './support';

const TOTAL = 10_000;
const CREATED = '2026-01-01T00:00:00.000Z';

/** In time order: 2,500 at each of four instants, a year apart. */
const ENTRIES = Array.from({ length: TOTAL }, (_, n) => {
  const localDate = `${2020 + Math.floor(n / 2500)}-06-15`;
  return {
    id: String(n).padStart(5, '0'),
    emotionId: n % 2 ? 'calm' : 'lonely',
    occurredAt: `${localDate}T12:00:00.000+00:00`,
    localDate,
    note: n === 7 ? 'a zebra' : n % 3 ? 'long commute' : '',
    tagIds: n % 5 ? [] : ['tag'],
    createdAt: CREATED,
    updatedAt: CREATED,
  };
});

const idsOf = entries => entries.map(({ id }) => id);

let db, journal, search, readOn;

beforeAll(async () => {
  ({ db, journal, search, readOn } = await openSearch());
  await journal.merge({
    entries: ENTRIES,
    tags: [{ id: 'tag', name: 'commuter', createdAt: CREATED }],
  });
});

afterEach(() => db.intercept(null));

afterAll(() => db.close());

test.each([
  ['', () => true],
  ['commute', ({ note, tagIds }) => note === 'long commute' || tagIds.length],
  ['z', ({ note }) => note === 'a zebra'],
])(
  'paging through %j either way gives each entry once',
  async (text, matches) => {
    const expected = idsOf(ENTRIES.filter(matches)).reverse();
    expect(idsOf(await readOn(text, { limit: 97 }))).toEqual(expected);
    expect(
      idsOf(
        await readOn(text, { start: '2000-01-01', limit: 97, way: 'newer' }),
      ),
    ).toEqual(expected);
    expect((await search.summary(queryOf(text))).count).toBe(expected.length);
  },
);

test('a jump starts at the end of its day and pages both ways', async () => {
  const read = start => search.page(queryOf(''), { start, limit: 2 });
  const page = await read('2021-06-15');
  expect(idsOf(page.entries)).toEqual(['04999', '04998']);
  expect(idsOf((await read(page.older)).entries)).toEqual(['04997', '04996']);
  const above = await read(page.newer);
  expect(idsOf(above.entries)).toEqual(['05001', '05000']);
  expect(await read(above.older)).toEqual(page);
});

test('a jump to before the first match lands on that match', async () => {
  const page = await search.page(queryOf('calm'), { start: '2019-12-31' });
  expect(page).toMatchObject({ entries: [{ id: '00001' }], older: null });
});

test.each([
  ['a common word', 'commute'],
  ['a rare word', 'zebra'],
  ['an absent word', 'giraffe'],
  ['a rare word among common ones', 'a peace zebra'],
  ['a rare word under a wide filter', { text: 'zebra', tagIds: ['tag'] }],
])('the first page for %s needs one statement', async (_, query) => {
  await search.page(queryOf('the tags are read once'));
  const statements = jest.fn();
  db.intercept(statements);
  await search.page(queryOf(query));
  expect(statements).toHaveBeenCalledTimes(1);
});

test('a count lets a later page go first', async () => {
  const finished = [];
  await Promise.all([
    search.summary(queryOf('o')).then(() => finished.push('count')),
    search.page(queryOf('long')).then(() => finished.push('page')),
  ]);
  expect(finished).toEqual(['page', 'count']);
});

test.each([
  ['count', signal => search.summary(queryOf('z'), signal)],
  ['scan', signal => search.page(queryOf('z'), { signal })],
])('an abandoned %s stops reading', async (_, run) => {
  const controller = new AbortController();
  let statements = 0;
  db.intercept(() => {
    if (++statements === 3) {
      controller.abort();
    }
  });
  await expect(run(controller.signal)).rejects.toThrow('abandoned');
  expect(statements).toBe(3);
});
