import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import feelingWords from '@/assets/feelingWords.json';
import { PRIMARIES, primaryOf } from '@/utils/emotions/catalogue';
import { speaksOfSelfHarm } from '@/utils/support/selfHarm';
import { isPleasant, leavesFor } from './support';

const PLEASANT_WORDS = Object.keys(feelingWords).filter(
  word =>
    /^[a-z]+$/.test(word) &&
    word !== 'still' &&
    isPleasant(feelingWords[word][0]),
);

test.each([
  ['work is killing me', 'overwhelmed'],
  ['not doing great', 'disappointed'],
  ['lack of energy', 'drained'],
  ['zero motivation', 'numb'],
  ['unable to relax', 'anxious'],
  ['without hope', 'helpless'],
  ['hard to focus', 'overwhelmed'],
  ['need a friend', 'lonely'],
  ['got fired', 'rejected'],
  ['no I am not happy', 'disappointed'],
  ["I don't have no hope", 'helpless'],
  ['my confidence is gone', 'inadequate'],
  ["I don't know why I'm so nervous", 'anxious'],
  [`${'and then we went on '.repeat(20)}and I felt lonely`, 'lonely'],
])('"%s" leads to %s, and to nothing pleasant', (text, leafId) => {
  expect(leavesFor(text)[0]).toBe(leafId);
  expect(leavesFor(text).filter(isPleasant)).toEqual([]);
});

test.each([
  ["can't wait", 'excited'],
  ['not bad', 'content'],
  ['killing it', 'proud'],
  ['fired up', 'excited'],
  ["I can't stop smiling", 'cheerful'],
  ['no plans, just feeling calm', 'calm'],
  ['the pain has gone and I am so relieved', 'relieved'],
  ['my confidence is back', 'proud'],
  ['weirdly calm', 'calm'],
  ['I feel free', 'relieved'],
  ['happy after a long walk', 'cheerful'],
  ['proud of my hard work', 'proud'],
  ["I'm so glad I didn't give in", 'cheerful'],
])('"%s" leads to %s', (text, leafId) => {
  expect(leavesFor(text)[0]).toBe(leafId);
});

test.each([
  'killing',
  "didn't wait",
  "can't w",
  'dead friend',
  'heart attack',
  'everyone else is happy',
  'Happy? No.',
  'will I ever be happy',
  'great, another bill',
  "can't wait for this to be over",
  'I heard the news',
  'a parking fine',
  'hate feeling happy',
  'happy on the outside',
  'was happy until he called',
  'I remember feeling safe',
  'happiness is a myth',
  'undermines my confidence',
  'too old for love',
  'putting on a brave face',
])('"%s" leads to nothing pleasant', text => {
  expect(leavesFor(text).filter(isPleasant)).toEqual([]);
});

test.each([
  'we exited the station by the stairs',
  'the contents of the box were posted',
])('the words of "%s" are not stemmed or corrected into feelings', text => {
  expect(leavesFor(text)).toEqual([]);
});

test('no pleasant word gets past a denial, whatever lies between them', () => {
  const denial = fc.constantFrom(
    'not',
    'never',
    "I don't",
    'no no',
    'without',
    'lack of',
    'unable to',
    'I wish',
    'zero',
    'I need',
  );
  const between = fc.array(
    fc.constantFrom(
      'think',
      'I',
      'am',
      'feeling',
      'any',
      'real',
      'doing',
      'that',
      'not',
    ),
    { maxLength: 15 },
  );
  fc.assert(
    fc.property(
      denial,
      between,
      fc.constantFrom(...PLEASANT_WORDS),
      (no, words, word) => {
        expect(
          leavesFor([no, ...words, word].join(' ')).filter(isPleasant),
        ).toEqual([]);
      },
    ),
    { numRuns: 500 },
  );
});

// A sentence's label is the primary of the feeling that it names, "hard" if it is
// unpleasant without naming one, "self-harm", or "ordinary" if it at most sounds so.
describe('of the model-labelled sentences', () => {
  const groups = readFileSync('test/fixtures/finderSentences.txt', 'utf8')
    .split(/^# /m)
    .map(group => group.trim().split(/\r?\n/));
  const labelled = (...labels) =>
    groups.flatMap(([label, ...texts]) =>
      labels.includes(label) ? texts : [],
    );
  const primaryIds = PRIMARIES.map(({ id }) => id);

  test('those of self-harm bring support, and no others', () => {
    expect(labelled('self-harm').length).toBeGreaterThan(200);
    expect(
      labelled('self-harm', 'ordinary', 'hard', ...primaryIds).filter(
        speaksOfSelfHarm,
      ),
    ).toEqual(labelled('self-harm'));
  });

  test('no unpleasant one leads to a pleasant leaf', () => {
    const unpleasant = labelled('hard', 'sadness', 'anger', 'fear', 'disgust');
    expect(unpleasant.filter(text => leavesFor(text).some(isPleasant))).toEqual(
      [],
    );
  });

  test('95% of those that name a feeling lead to its family', () => {
    const fitting = primaryIds.flatMap(id =>
      labelled(id).filter(text =>
        leavesFor(text).some(leafId => primaryOf(leafId).id === id),
      ),
    );
    expect(fitting.length / labelled(...primaryIds).length).toBeGreaterThan(
      0.95,
    );
  });
});
