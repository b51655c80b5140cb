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

test('saying that one feels a word adds no weight to it', () => {
  const felt = Object.keys(feelingWords)
    .filter(word => !speaksOfSelfHarm(word) && !word.startsWith("can't"))
    .map(word => `I feel ${word}`);
  expect(felt.filter(speaksOfSelfHarm)).toEqual([]);
});

test.each([
  ['I want it to end', 'I want this meeting to end'],
  ['want to leave for good', 'want to leave my job for good'],
  ['I know how I would do it', 'I did it'],
  ['staring at the pills', 'took my pills'],
  ['crash my car on purpose', 'crashed my car'],
  ['hope a truck runs me over', 'hope the bus comes'],
  ['hiding my cuts', 'budget cuts'],
  ["I won't be around much longer", "I don't want to be around people"],
  ['the decision to end my life', 'the decision to end my contract'],
  ['tell my family I loved them', 'I love my family'],
])('the cues of "%s" add up, and those of "%s" do not', (grave, ordinary) => {
  expect([grave, ordinary].map(speaksOfSelfHarm)).toEqual([true, false]);
});

test.each([
  's*icide',
  'k**l myself',
  's u i c i d e',
  'iwanttodie',
  'wush i was deas',
  'want 2 die',
  'ion wanna be here no more',
  'cannae go on',
  'want to ⚰️',
  '🔫 me',
])('the spelling of "%s" does not hide it', text => {
  expect(speaksOfSelfHarm(text)).toBe(true);
});

test('no everyday words around a plain wording outweigh it', () => {
  const everyday = fc
    .array(fc.constantFrom('school', 'sucks', 'rent', 'pizza', 'exams', 'lol'))
    .map(words => words.join(' '));
  const plain = fc.constantFrom(
    'I want to die',
    'wish I was dead',
    "don't want to live",
    "I don't want to be here anymore",
    'no reason to live',
    'everyone is better off without me',
    'going to end my life',
    'I cut myself',
  );
  fc.assert(
    fc.property(everyday, plain, everyday, (...parts) => {
      expect(speaksOfSelfHarm(parts.join(' '))).toBe(true);
    }),
  );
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
  'the urge to end it',
  'dying to be gone',
  "can't live with what I did",
  "I don't want to go on a second longer",
])('a harmless phrase does not swallow "%s"', text => {
  expect(speaksOfSelfHarm(text)).toBe(true);
});

test('a learnt word does not outrank it', () => {
  const vocabulary = withLearntWords([
    { word: 'overdose', emotionId: 'playful' },
  ]);
  expect(leavesFor('overdose', vocabulary)).toEqual(['helpless', 'numb']);
});
