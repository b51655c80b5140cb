import { startAnalysis } from '@/utils/patterns/analyse';
import { findingsAmong, testFactor } from '@/utils/patterns/findings';
import { createTally } from '@/utils/patterns/tally';
import { describeFinding, explainNoFindings } from '@/utils/patterns/wording';
import { datesOf, dayOf, yearRange } from '@/utils/time/calendar';
import { partOfDayAt } from '@/utils/time/partOfDay';
import { sampleJournal } from '../../../dev/sample';
import {
  detectionRate,
  falseFindingRate,
} from '../../../dev/sample/simulation';

const YEAR = yearRange(2026);
const TAGS = [{ id: 'walk', name: 'walk' }];

const upTo = last => Array.from({ length: last }, (_, n) => n + 1);
const SPREAD = [1, 3, 6, 8, 11, 13, 16, 18, 21, 23, 26, 28];
const OTHERS = upTo(30).filter(day => !SPREAD.includes(day));

/** One entry a day, with no time given. */
const daily = (month, tagged, pleasant) =>
  datesOf(month).map(date => ({
    date,
    time: '12:00:00',
    emotionId: pleasant.includes(dayOf(date)) ? 'calm' : 'lonely',
    tagIds: tagged.includes(dayOf(date)) ? ['walk'] : [],
  }));

const april = (ofTagged, ofOthers) =>
  daily('2026-04', SPREAD, [
    ...SPREAD.slice(0, ofTagged),
    ...OTHERS.slice(0, ofOthers),
  ]);

function testOfTag(entries) {
  const tally = createTally([YEAR], TAGS);
  tally.add(entries);
  const [factor, own] = [...tally.byFactor].find(([{ id }]) => id === 'walk');
  return testFactor(factor, own, tally.all);
}

function analyse(entries, tags = TAGS) {
  const analysis = startAnalysis(YEAR, tags);
  analysis.add(entries);
  return analysis.finish();
}

describe('April, with one entry a day', () => {
  test.each([
    ['11 of 12 against 4 of 18', april(11, 4), 5, null, '0.00025', 1],
    ['9 of 12 against 6 of 18', april(9, 6), 3, null, '0.028', 0],
    [
      'a run of 12 days',
      daily('2026-04', upTo(12), [...upTo(11), 13, 20, 27, 28]),
      5,
      6.5,
      '0.050',
      0,
    ],
  ])('%s', async (_, entries, S, W, p, findings) => {
    const tested = testOfTag(entries);
    expect(tested).toMatchObject({
      excess: expect.closeTo(S, 9),
      entryVariance: expect.closeTo(1.862, 3),
      dayVariance: expect.closeTo(1.8, 9),
      weekVariance: W && expect.closeTo(W, 9),
    });
    expect(tested.p.toPrecision(2)).toBe(p);
    expect((await analyse(entries)).findings).toHaveLength(findings);
  });

  test('all tagged and pleasant, and all of May neither, is not tested', () => {
    expect(
      testOfTag([
        ...daily('2026-04', upTo(30), upTo(30)),
        ...daily('2026-05', [], []),
      ]),
    ).toBeNull();
  });

  test.each([
    [9, false],
    [10, true],
    [20, true],
    [21, false],
  ])('a tag on %i of the 30 days is tested: %s', (days, isTested) => {
    expect(testOfTag(daily('2026-04', upTo(days), SPREAD)) !== null).toBe(
      isTested,
    );
  });

  test('one side of the wheel alone gives z = 0', () => {
    expect(testOfTag(april(12, 18)).z).toBe(0);
    expect(testOfTag(april(0, 0)).z).toBe(0);
  });
});

test('each tag that is tested raises the bar, and a weekday does not', () => {
  const tested = { ...testOfTag(april(11, 4)), p: 0.05 / 12.5 };
  const other = factor => ({ ...tested, factor, p: 1 });
  expect(findingsAmong([tested, other({ kind: 'weekday' })])).toHaveLength(1);
  expect(findingsAmong([tested, other({ kind: 'tag' })])).toHaveLength(0);
});

test.each([
  [600, 1],
  [599, 0],
  [300, 0],
])(
  "%i of 1,000 against 500 gives %i findings: the shares must be 10 points apart, in z's direction",
  (pleasant, findings) => {
    const tested = {
      ...testOfTag(april(11, 4)),
      withFactor: { count: 1000, pleasant },
      withoutFactor: { count: 1000, pleasant: 500 },
    };
    expect(findingsAmong([tested])).toHaveLength(findings);
  },
);

test('a finding says "with", and says when months were left out', async () => {
  const wordsFor = async entries =>
    describeFinding((await analyse(entries)).findings[0]);
  expect(await wordsFor(april(11, 4))).toEqual({
    headline: 'With “walk”, pleasant feelings are more common',
    withFactor: 'walk',
    withoutFactor: 'otherwise',
    comparison: '92% pleasant, against 22% of 18 others.',
    detail: 'Most of all Calm. 12 entries on 12 days.',
  });
  expect(
    await wordsFor([...april(1, 14), ...daily('2026-05', [], [])]),
  ).toMatchObject({
    headline: 'With “walk”, hard feelings are more common',
    comparison: '92% hard, against 22% of 18 others.',
    detail: expect.stringMatching(/^Most of all Lonely\..* months .*1 of 2/),
  });
});

test('with no finding, it says what would help', async () => {
  const helpFor = async entries => explainNoFindings(await analyse(entries));
  expect(await helpFor(daily('2026-04', upTo(9), []))).toContain(
    'Use a tag on ten days',
  );
  expect(await helpFor(april(9, 6))).not.toContain('Use a tag');
});

test.each([
  ['04:59:59', 'night'],
  ['05:00:00', 'morning'],
  ['11:59:59', 'morning'],
  ['12:00:00', null],
  ['12:00:01', 'afternoon'],
  ['17:00:00', 'evening'],
  ['21:59:59', 'evening'],
  ['22:00:00', 'night'],
])('%s is in the %s', (time, part) => {
  expect(partOfDayAt(time)).toBe(part);
});

test("a year of the demo's journal shows its planted patterns", async () => {
  const { entries, tags } = sampleJournal({
    entries: 1800,
    perDay: 2,
    seed: 7,
    lastDate: YEAR.to,
  });
  const { findings } = await analyse(
    entries
      .filter(({ localDate }) => localDate >= YEAR.from)
      .map(entry => ({
        ...entry,
        date: entry.localDate,
        time: entry.occurredAt.slice(11, 19),
      })),
    tags,
  );
  expect(findings.map(each => describeFinding(each).headline)).toEqual(
    expect.arrayContaining([
      'With “friends”, pleasant feelings are more common',
      'With “work”, hard feelings are more common',
      'On Mondays, hard feelings are more common',
      'In the evening, pleasant feelings are more common',
    ]),
  );
});

describe('in simulated years, with drifting moods and 12 tags', () => {
  test('at most 10% of those with no pattern show one', async () => {
    expect(await falseFindingRate(300)).toBeLessThanOrEqual(0.1);
  });

  test("a tag's 30-point effect is found in 90%", async () => {
    expect(await detectionRate(300)).toBeGreaterThanOrEqual(0.9);
  });
});
