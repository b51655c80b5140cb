import fc from 'fast-check';
import { datePresets, describeDates } from '@/screens/SearchScreen/dateRanges';
import {
  coverage,
  leafIdsOf,
  toggleEmotion,
} from '@/utils/emotions/emotionChoice';
import { EMOTIONS } from '@/utils/emotions/catalogue';
import { afterTagMerge, NO_FILTERS } from '@/utils/search/searchQuery';
import { formatDate } from '@/utils/time/format';

describe('ticking an emotion', () => {
  test.each([
    [[], 'sadness', ['sadness']],
    [['lonely'], 'rejected', ['alone']],
    [['lonely', 'calm'], 'sadness', ['calm', 'sadness']],
    [['sadness'], 'lonely', ['hurt', 'rejected', 'low']],
    [['sadness', 'calm'], 'sadness', ['calm']],
  ])('%j and %s give %j', (choice, ticked, result) => {
    expect(toggleEmotion(choice, ticked)).toEqual(result);
  });

  test('ticks what is below it, and half ticks what is above', () => {
    const leafIds = leafIdsOf(['alone']);
    expect(
      ['sadness', 'alone', 'lonely', 'low'].map(id => coverage(leafIds, id)),
    ).toEqual(['mixed', true, true, false]);
  });

  test('changes its own leaves and no others', () => {
    const emotion = fc.constantFrom(...EMOTIONS.map(({ id }) => id));
    fc.assert(
      fc.property(fc.array(emotion), emotion, (choice, id) => {
        const before = leafIdsOf(choice);
        const after = leafIdsOf(toggleEmotion(choice, id));
        const others = ids =>
          ids.filter(leaf => !leafIdsOf([id]).includes(leaf)).sort();
        expect(coverage(after, id)).toBe(coverage(before, id) !== true);
        expect(others(after)).toEqual(others(before));
      }),
    );
  });
});

test('the presets take in today, and entries up to two days ahead', () => {
  expect(datePresets('2027-01-03')).toEqual([
    { label: 'Last 7 days', from: '2026-12-28', to: '2027-01-05' },
    { label: 'Last 30 days', from: '2026-12-05', to: '2027-01-05' },
    { label: 'This year', from: '2027-01-01', to: '2027-12-31' },
    { label: 'Last year', from: '2026-01-01', to: '2026-12-31' },
  ]);
});

const [MARCH, MAY] = ['2026-03-14', '2026-05-01'];
const short = date => formatDate(date, 'short');

test.each([
  [null, null, null],
  ['2026-01-01', '2026-12-31', 'Last year'],
  [MARCH, null, `From ${short(MARCH)}`],
  [null, MAY, `Until ${short(MAY)}`],
  [MAY, MAY, formatDate(MAY, 'dayAndYear')],
  [MAY, '2026-05-31', formatDate(MAY, 'month')],
  [MARCH, MAY, `${short(MARCH)} to ${short(MAY)}`],
])('%s to %s reads %j', (from, to, words) => {
  expect(describeDates({ from, to }, '2027-01-03')).toBe(words);
});

test.each([
  [['job', 'x'], [], ['work', 'x'], []],
  [['job', 'work'], [], ['work'], []],
  [[], ['job'], [], ['work']],
  [['job'], ['work'], ['work'], []],
])(
  'merging job into work turns with %j, without %j into %j, %j',
  (tagIds, withoutTagIds, ...expected) => {
    const after = afterTagMerge(
      { ...NO_FILTERS, tagIds, withoutTagIds },
      { fromId: 'job', intoId: 'work' },
    );
    expect([after.tagIds, after.withoutTagIds]).toEqual(expected);
  },
);
