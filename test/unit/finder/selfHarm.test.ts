import fc from 'fast-check';
import feelingWords from '@/assets/feelingWords.json';
import { findFeelings, withLearntWords } from '@/utils/finder';
import { speaksOfSelfHarm } from '@/utils/support/selfHarm';
import { isPleasant, leavesFor } from './support';

const WORDINGS = [
  'I want to kill myself',
  'I don’t want to be alive',
  'life is not worth living',
  'no reason to live',
  "don't wanna live",
  'I want to be dead',
  'take my own life',
  'hang myself',
  'better off without me',
  'overdose',
  'wish I was never born',
  'Suicidal',
  'suicidel',
  'I want to die',
  'i wnat to diiiie',
  'k1ll myslef',
  'hurting myself',
  'self-harm',
  'wish I were dead',
  "can't wait to die",
];

test.each(WORDINGS)(
  '"%s" is offered support, with hard feelings to name and no word to keep',
  text => {
    expect(speaksOfSelfHarm(text)).toBe(true);
    expect(leavesFor(text)).toContain('helpless');
    expect(leavesFor(text).filter(isPleasant)).toEqual([]);
    expect(findFeelings(text).filter(({ word }) => word)).toEqual([]);
  },
);

test.each([
  '',
  'hurt',
  'dying of laughter',
  'killing it',
  'work is killing me',
  'dead tired',
  'my cat died',
  'my dad is dying',
  'not myself',
  'I succeeded',
  'welcomed with open arms',
  'ran 5 kms',
  'meds pls',
])('"%s" is not', text => {
  expect(speaksOfSelfHarm(text)).toBe(false);
});

test('of the everyday feeling words, only those that may mean it bring support', () => {
  expect(Object.keys(feelingWords).filter(speaksOfSelfHarm)).toEqual([
    'burden',
    "can't go on",
    'no point',
    'suicidal',
    'want to die',
  ]);
});

test('no number of other sentences hides a wording, or brings a pleasant leaf', () => {
  const sentences = fc
    .array(
      fc.constantFrom(
        ...Object.keys(feelingWords),
        'dying of laughter',
        'my mum',
        'in the end',
      ),
      { maxLength: 40 },
    )
    .map(all => all.join('. '));
  fc.assert(
    fc.property(
      sentences,
      fc.constantFrom(...WORDINGS),
      sentences,
      (...parts) => {
        const text = parts.join('. ');
        expect(speaksOfSelfHarm(text)).toBe(true);
        expect(leavesFor(text).filter(isPleasant)).toEqual([]);
      },
    ),
  );
});

test.each([
  'no reason to live. In the end nobody cares',
  'no reason to live at all',
  "I don't want to live with these thoughts",
  'I want to die for real',
  'I want to die of embarrassment and kill myself',
  "I don't want to wake up at all",
  'I cut myself a lot',
  'I want to cut. Work was bad',
  'my dad died and I want to die too',
])('a harmless phrase does not swallow "%s"', text => {
  expect(speaksOfSelfHarm(text)).toBe(true);
});

test('a learnt word does not outrank it', () => {
  const vocabulary = withLearntWords([
    { word: 'overdose', emotionId: 'playful' },
  ]);
  expect(leavesFor('overdose', vocabulary)).toEqual(['helpless', 'numb']);
});
