import fc from 'fast-check';
import { LEAVES, primaryOf } from '@/utils/emotions/catalogue';
import { dayCell } from '@/utils/grid/dayCell';
import { describeFeelings } from '@/utils/grid/describeDays';

const [JOY, FEAR, ANGER] = ['cheerful', 'anxious', 'annoyed'];

const wordsFor = leaves => describeFeelings(dayCell('2026-03-14', leaves));

test.each([
  [[JOY], 'Joy'],
  [[JOY, 'proud'], 'Joy'],
  [[JOY, ANGER], 'Joy and Anger'],
  [[ANGER, JOY, JOY, ANGER, JOY, ANGER], 'Anger and Joy'],
  [[JOY, ANGER, JOY], 'mostly Joy'],
  [[JOY, JOY, FEAR, ANGER], 'mixed'],
  [[JOY, JOY, FEAR, FEAR, ANGER], 'mixed'],
  [[JOY, JOY, JOY, FEAR, ANGER], 'mostly Joy'],
])('%j is "%s"', (leaves, words) => {
  expect(wordsFor(leaves)).toBe(words);
});

test('a primary is named alone exactly when it holds more than half the day', () => {
  const anyLeaf = fc.constantFrom(...LEAVES.slice(0, 18).map(({ id }) => id));
  fc.assert(
    fc.property(fc.array(anyLeaf, { minLength: 1 }), leaves => {
      const names = leaves.map(id => primaryOf(id).name);
      for (const name of names) {
        const count = names.filter(each => each === name).length;
        expect([name, `mostly ${name}`].includes(wordsFor(leaves))).toBe(
          count > names.length / 2,
        );
      }
    }),
  );
});
