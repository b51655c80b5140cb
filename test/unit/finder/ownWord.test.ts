import fc from 'fast-check';
import { wordProblem } from '@/utils/entry/entryRules';
import { findFeelings, withLearntWords } from '@/utils/finder';
import { leavesFor } from './support';

test.each([
  ['homesick', 'homesick'],
  [' Homesick! ', 'Homesick'],
  ['so homesick', 'homesick'],
  ['homesi', 'homesick'],
  ['homsick', 'homesick'],
  ['sleepiness', 'sleepiness'],
  ['down in the dumps', 'down in the dumps'],
  ['not happy', 'not happy'],
  ['😭', '😭'],
  ['lonely', undefined],
  ['So LONELY', undefined],
  ['lonley', undefined],
  ['lone', undefined],
  ['I feel homesick', undefined],
  ['homesick since moving', undefined],
  ['my dog died', undefined],
  ['work is killing me', undefined],
  ['suicidal', undefined],
])('typing "%s" keeps the word %s', (text, word) => {
  const [nearest] = findFeelings(text);
  expect(nearest.word).toBe(word);
});

test("one leaf's name is not kept beside another leaf as the user's own word", () => {
  expect(findFeelings('tired and lonely')).toMatchObject([
    { leafId: 'drained', word: 'tired' },
    { leafId: 'lonely', word: undefined },
  ]);
});

test('whatever is typed, a word that is kept is one that an entry can hold', () => {
  const piece = fc.oneof(
    fc.constantFrom('not', 'happy', 'tiredness', '\0', '\ud83d'),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 3 }), pieces => {
      for (const { word = '' } of findFeelings(pieces.join(' '))) {
        expect(wordProblem(word)).toBeFalsy();
      }
    }),
  );
});

describe('a learnt word', () => {
  const vocabulary = withLearntWords([
    { word: 'Homesick', emotionId: 'tender' },
    { word: 'homesick', emotionId: 'numb' },
    { word: 'saudade', emotionId: 'grieving' },
    { word: 'hygge', emotionId: 'content' },
    { word: '寂しい', emotionId: 'lonely' },
    { word: ':(', emotionId: 'disappointed' },
  ]);

  test("leads to the user's latest leaf first, and then to the usual ones", () => {
    expect(leavesFor('homesick', vocabulary)).toEqual(
      ['tender', ...leavesFor('homesick')].slice(0, 3),
    );
  });

  test.each([
    ['SAUDADE', 'grieving'],
    ['saud', 'grieving'],
    ['full of saudade after the call', 'grieving'],
    ['寂しい', 'lonely'],
    [':(', 'disappointed'],
    ['no hygge', 'disappointed'],
    ['?!', undefined],
  ])('is read in "%s" like any other', (text, leafId) => {
    expect(leavesFor(text, vocabulary)[0]).toBe(leafId);
  });
});
