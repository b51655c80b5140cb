import fc from 'fast-check';
import Fuse from 'fuse.js/basic';
import feelingWords from '@/assets/feelingWords.json';
import {
  EMOTIONS,
  emotionOf,
  isLeafId,
  LEAVES,
  leavesOf,
  PRIMARIES,
  primaryOf,
} from '@/utils/emotions/catalogue';
import { findFeelings, leafForWord } from '@/utils/finder';
import { isPleasant, leavesFor } from './support';

const WORDS = Object.keys(feelingWords);

/** What people type, by the leaf that should come first. */
const ANSWERS = {
  'everyday words': {
    overwhelmed: ['stressed', 'swamped', 'confused'],
    drained: ['tired', 'burnt out', 'knackered'],
    numb: ['bored', 'meh', 'depressed', 'so-so', 'idk'],
    grateful: ['thankful', 'blessed'],
    content: ['fine', 'OK'],
    calm: ['still'],
  },
  phrases: {
    drained: [
      'so tired',
      'long day',
      'feeling a bit down',
      'mentally exhausted',
      'I need a break',
    ],
    rejected: ['I feel left out', 'left on read'],
    disappointed: [
      'kind of sad',
      'let down',
      'feel like crap',
      'could be better',
    ],
    furious: ['still angry', 'I hate my job', 'ready to explode'],
    frustrated: ["I'm so done", 'sick of everything', 'tired of waiting'],
    grieving: ['close to tears', 'I want to cry', 'my dog died'],
    lonely: ['home sick', 'miss my mum', 'no one listens'],
    anxious: ['nervous about tomorrow', 'on edge'],
    inadequate: ['feel like a failure'],
    ashamed: ['I hate myself'],
    overwhelmed: ['over stimulated', 'everything is too much', 'stressed af'],
    excited: ['over the moon'],
    compassionate: ['I feel sorry for her'],
  },
  denials: {
    disappointed: [
      'not happy',
      'not too happy',
      'not at all happy',
      'not hap',
      'not hapy',
      'joyless',
      'wish I was happy',
      'want to be happy',
      "I'm not okay",
    ],
    panicked: ["I don't feel safe"],
    inadequate: ['not very confident', 'not good enough', 'unconfident'],
    rejected: ['not appreciated'],
    drained: ['not angry, just tired', 'not sleeping', 'no energy'],
    content: ['not too bad'],
    excited: ['cannot wait'],
    grieving: ['can’t stop crying'],
    cheerful: ["couldn't be happier"],
    lonely: ['never felt so alone', "don't want to be alone"],
  },
  'other forms': {
    anxious: ['anxiety', 'worrying', 'nervousness', 'dreading'],
    annoyed: ['irritation', 'annoying'],
    drained: ['exhaustion', 'sleepiness', 'burning out'],
    embarrassed: ['humiliation'],
    helpless: ['hopelessness'],
    proud: ['confidence', 'pride'],
    panicked: ['freak out'],
    relieved: ['letting go', 'relief'],
  },
  'the body': {
    anxious: ['my chest is tight', 'knots', 'sweaty palms', 'butterflies'],
    panicked: ['heart is racing', 'shaky hands'],
    embarrassed: ['cheeks burning'],
    guilty: ['pit in my stomach'],
    relieved: ['shoulders dropped'],
    drained: ['heavy limbs'],
    furious: ['fists'],
  },
  beginnings: {
    anxious: ['anx'],
    overwhelmed: ['stre', 'overwh'],
    lonely: ['lon', 'I feel so lon'],
    drained: ['burnt', 'burnt o', 'tir'],
    grateful: ['tha'],
  },
  typos: {
    drained: ['tierd', 'sooo tiiiired', 'exausted', 'burntout', 'bunrt out'],
    overwhelmed: ['stresed', 'overwelmed', 'confussed'],
    anxious: ['anxous', 'axious', 'ancious', 'nrevous', 'woried'],
    lonely: ['lonley', 'lonly', 'lonelyness'],
    furious: ['angery', 'angy'],
    disappointed: ['sda', 'saaaad', 'dissapointed'],
    frustrated: ['frustated', 'fustrated'],
    embarrassed: ['embarased'],
    grateful: ['greatful', 'gratefull'],
    jealous: ['jelous'],
    excited: ['exited'],
    relieved: ['releived'],
  },
  'British and American spelling': {
    scornful: ['sceptical', 'skeptical', 'judgemental', 'judgmental'],
    relaxed: ['cosy', 'cozy'],
    helpless: ['paralysed', 'paralyzed'],
    proud: ['honoured', 'honored'],
    drained: ['burned out', 'burnt-out'],
  },
  emoji: { grieving: ['😭😭'], tender: ['❤️'], numb: ['🤷‍♀️'], content: ['👍🏽'] },
};

describe.each(Object.entries(ANSWERS))('%s', (_, answers) => {
  const cases = Object.entries(answers).flatMap(([leafId, texts]) =>
    texts.map(text => [text, leafId]),
  );
  test.each(cases)('"%s" leads to %s', (text, leafId) => {
    expect(leavesFor(text)[0]).toBe(leafId);
  });
});

test.each([
  '',
  '  ',
  '?!',
  '12345',
  'asdfgh',
  'qwerty',
  'zzzz',
  'pizza',
  'table',
  'chair',
  'meeting',
  'computer',
  'shopping',
  'hello',
  'I feel',
  'not sad',
  'not feeling it',
  'constructor',
  '__proto__',
  '<script>',
  '(.*)+[',
  '悲しい',
])('"%s" leads nowhere', text => {
  expect(leavesFor(text)).toEqual([]);
});

test.each([
  'chest',
  'jaw',
  'stomach',
  'throat',
  'shoulders',
  'heart',
  'gut',
  'breath',
  'hands',
])('"%s" leads to leaves whose body lines have it', part => {
  const lines = leavesFor(part).map(id => emotionOf(id).description);
  expect(lines).not.toEqual([]);
  lines.forEach(line => expect(line).toContain(part));
});

test('two feelings each get a card before either gets a second, the hard one first', () => {
  expect(findFeelings('happy but nervous')).toMatchObject([
    { leafId: 'anxious', term: 'nervous' },
    { leafId: 'cheerful', term: 'happy' },
    { leafId: 'playful', term: 'happy' },
  ]);
});

test.each([
  ['Good', 'cheerful'],
  [' MEH ', 'numb'],
  ['Stressed out', 'overwhelmed'],
  ['very sad', 'disappointed'],
  ['sleepiness', 'drained'],
  ['😊', 'cheerful'],
  ['not happy', null],
  ['overwh', null],
  ['tierd', null],
  ['', null],
])(
  'another app\'s mood "%s" is matched to %s, with no guessing',
  (mood, leafId) => {
    expect(leafForWord(mood)).toBe(leafId);
  },
);

test('a pasted word of 5,000 letters is not put through the search for typos', () => {
  const search = jest.spyOn(Fuse.prototype, 'search');
  expect(leavesFor('anxiou'.repeat(834))).toEqual([]);
  expect(search).not.toHaveBeenCalled();
  expect(leavesFor('ancious')).toEqual(['anxious']);
  expect(search).toHaveBeenCalled();
});

describe('the word list', () => {
  test('has at least 600 single words, and several for every leaf', () => {
    expect(
      WORDS.filter(word => /^[a-z]+$/.test(word)).length,
    ).toBeGreaterThanOrEqual(600);
    const thin = LEAVES.filter(
      ({ id }) => WORDS.filter(word => feelingWords[word][0] === id).length < 5,
    );
    expect(thin).toEqual([]);
  });

  test('gives each word its own leaves, hidden by no other word', () => {
    expect(
      Object.fromEntries(WORDS.map(word => [word, leavesFor(word)])),
    ).toEqual(feelingWords);
    expect(
      Object.values(feelingWords)
        .flat()
        .filter(id => !isLeafId(id)),
    ).toEqual([]);
  });

  test("leads from each of the wheel's own names to what is under it", () => {
    for (const { id, name } of EMOTIONS.filter(({ level }) => level > 1)) {
      const under = leavesOf(id).map(leaf => leaf.id);
      expect(leavesFor(name)).toEqual(expect.arrayContaining(under));
    }
    for (const { id, name } of PRIMARIES) {
      expect(leavesFor(name).map(leafId => primaryOf(leafId).id)).toEqual([
        id,
        id,
        id,
      ]);
    }
  });
});

describe('for any input', () => {
  const word = fc.constantFrom(
    ...WORDS.filter(each => !['still', 'so-so'].includes(each)),
  );

  test('the answer is at most three different leaves', () => {
    const piece = fc.oneof(word, fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 30 }), pieces => {
        const found = leavesFor(pieces.join(' '));
        expect(found.length).toBeLessThanOrEqual(3);
        expect([...new Set(found)].filter(isLeafId)).toEqual(found);
      }),
    );
  });

  test('case, punctuation and "I feel" change nothing', () => {
    const opening = fc.constantFrom(
      '',
      '  ',
      'I feel ',
      'I’m really ',
      'feeling a bit ',
    );
    const ending = fc.constantFrom('', ' ', '!!!', '…', ' today');
    fc.assert(
      fc.property(opening, word, ending, (before, text, after) => {
        expect(leavesFor(before + text.toUpperCase() + after)).toEqual(
          feelingWords[text],
        );
      }),
    );
  });

  test('denying a pleasant word never leads to a pleasant leaf', () => {
    const pleasant = WORDS.filter(
      each => /^[a-z]+$/.test(each) && feelingWords[each].every(isPleasant),
    );
    expect(
      pleasant.filter(each => leavesFor(`not ${each}`).some(isPleasant)),
    ).toEqual([]);
  });

  test("a leaf's name is found with any one letter dropped, doubled or swapped", () => {
    const missed = LEAVES.filter(({ id }) => id.length > 5).flatMap(({ id }) =>
      [...id.slice(1)]
        .flatMap((letter, at) => {
          const [before, after] = [id.slice(0, at + 1), id.slice(at + 2)];
          return [
            before + after,
            before + letter + letter + after,
            before + after.charAt(0) + letter + after.slice(1),
          ];
        })
        .filter(typo => !leavesFor(typo).includes(id)),
    );
    expect(missed).toEqual([]);
  });

  test("a leaf's card stays from its fourth letter to its last", () => {
    const missed = LEAVES.flatMap(({ id }) =>
      [...id]
        .map((_, at) => id.slice(0, at + 1))
        .filter(start => start.length > 3 && !leavesFor(start).includes(id)),
    );
    expect(missed).toEqual([]);
  });
});
