import Fuse from 'fuse.js/basic';
import { emotionOf } from '@/utils/emotions/catalogue';
import { findFeelings, leafForWord } from '@/utils/finder';
import { leavesFor } from './support';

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
