import fc from 'fast-check';
import {
  feelingsOf,
  withAddedFeeling,
  withChangedFeeling,
  withoutAddedFeeling,
} from '@/utils/entry/feelings';

const found = { word: 'homesick', isWordFromFinder: true };
const typed = { word: 'homesick', isWordFromFinder: false };

test.each([
  ["clears the finder's word", found, { emotionId: 'calm' }, ''],
  [
    "replaces the finder's word",
    found,
    { emotionId: 'calm', word: 'mellow' },
    'mellow',
  ],
  ['to itself keeps the word', found, { emotionId: 'lonely' }, 'homesick'],
  ['keeps a typed word', typed, { emotionId: 'calm' }, 'homesick'],
  [
    "prefers a typed word to the finder's",
    typed,
    { emotionId: 'calm', word: 'mellow' },
    'homesick',
  ],
  [
    'fills a blank word',
    { word: ' ' },
    { emotionId: 'calm', word: 'mellow' },
    'mellow',
  ],
])('changing the feeling %s', (_, before, chosen, word) => {
  const feelings = feelingsOf({ emotionId: 'lonely', ...before });
  expect(withChangedFeeling(feelings, chosen)).toMatchObject({
    emotionId: chosen.emotionId,
    word,
  });
});

test('whatever is added, changed or removed, a form has up to four feelings and none twice', () => {
  const step = fc.tuple(
    fc.constantFrom(
      (feelings, emotionId) => withChangedFeeling(feelings, { emotionId }),
      withoutAddedFeeling,
      ...Array(4).fill((feelings, emotionId) =>
        withAddedFeeling(feelings, { emotionId, id: emotionId }),
      ),
    ),
    fc.constantFrom('lonely', 'calm', 'guilty', 'relieved', 'proud', 'numb'),
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 5 }), steps => {
      const feelings = steps.reduce(
        (before, [change, leaf]) => change(before, leaf),
        feelingsOf({ emotionId: 'lonely' }),
      );
      const ids = [feelings, ...feelings.alsoFeeling].map(f => f.emotionId);
      expect(ids.length).toBeLessThanOrEqual(4);
      expect(ids).toEqual([...new Set(ids)]);
    }),
  );
});
