import { fold } from '@/utils/text/fold';
import { wordSet } from '@/utils/text/wordSet';

/** Ways of saying one thing, each with the spelling that the finder reads. The order matters. */
const RESPELLINGS: [RegExp, string][] = [
  [/\b(i|we)'(ll|d)\b/g, '$1 would'],
  [/['`´]/g, ''],
  [/\bim\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/\b(can ?not|could ?no?t|unable to|not able to)\b/g, 'cant'],
  [/\b(do|does|did) ?no?t\b/g, 'dont'],
  [
    /\b(no longer|dont feel|(is|was|are|were|ha(ve|s|d)|wo|would|should|ai)nt)\b/g,
    'not',
  ],
  [/\bcant wait (for|until|till) (\w+ ){1,5}(over|end|stop)s?\b/g, 'fed up'],
  [/\b(soo+|dead(?= (chuffed|excited|happy|proud)))\b/g, 'so'],
  [/\bwanna\b/g, 'want to'],
  // "Never felt so alone" and "can't stop smiling" deny nothing.
  [
    /\b(cant be|never (been|felt)) (this|(?=(so|more|better|worse|\w+ier)\b))/g,
    'feel ',
  ],
  [/\bcant (stop|help( but)?|believe how)\b(?= \w{3})/g, 'feel'],
  [/\b(low key|kind of|sort of|at all|right now|full of|filled with)\b/g, ' '],
  // These pairs mean something that neither word does.
  [
    /\b(too) (much|many)\b|\b(good)[ -](bye)|\b(dont) (like)\b/g,
    '$1$2$3$4$5$6',
  ],
  [/\b(bad|sorry) for (?=(\w+ing|what|that|it|not)\b)/g, 'sorry about '],
];

const CLAUSE_END =
  /[.,;!?…()\n–—]| - |\b(?:(?<!(?:anything|nothing) )but|although|though|because|however)\b|\b(?:and|so)(?= (?:i|now|feel\w*)\b)/;
const WORD_OR_EMOJI = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*|\p{So}/gu;

const WRITER = wordSet('i we');
const FEELING = wordSet('feel feels feeling felt');
const BEING = wordSet('am are was were been');

/** Words that change nothing in a phrase: "my heart is really racing" is "heart racing". */
const FILLERS = wordSet(`
  a an the my am is are was were be been being have has having got get gets like
  so too very really quite pretty rather bit little lot kinda sorta just still super more
  totally extremely slightly even exactly particularly incredibly completely absolutely
  deeply truly utterly somewhat fairly genuinely honestly actually finally also such
  mostly always now today tonight lately currently rn af
`);

export interface Word {
  text: string;
  /** Whether it says what the writer `is` ("I am", "feeling", "it made me") or `does` ("I"). */
  ofWriter?: 'is' | 'does';
  /** In "the walk was lovely", "walk" is a `thing` and "lovely" is a `description`. */
  role?: 'thing' | 'description';
}

function roleAfter(word: string): Word['role'] {
  if (word === 'is' || BEING.has(word) || FEELING.has(word)) {
    return 'description';
  }
  return word === 'my' || word === 'the' ? 'thing' : undefined;
}

function tellingWords(all: string[]): Word[] {
  const words: Word[] = [];
  let ofWriter: Word['ofWriter'];
  let role: Word['role'];
  for (const text of all) {
    role ??= roleAfter(text);
    if (WRITER.has(text)) {
      ofWriter = 'does';
    } else if (FEELING.has(text) || (ofWriter && BEING.has(text))) {
      ofWriter = 'is';
    } else if (!FILLERS.has(text)) {
      words.push({ text, ofWriter, role });
      role = undefined;
      ofWriter = text === 'me' ? 'is' : undefined;
    }
  }
  return words;
}

/** Each clause of a text, as the words that carry its meaning: "I don't feel very safe" is "dont safe". */
export function clausesOf(text: string): Word[][] {
  const clauses = RESPELLINGS.reduce(
    (spelt, [pattern, spelling]) => spelt.replace(pattern, spelling),
    fold(text),
  )
    .split(CLAUSE_END)
    .map((clause): string[] => clause.match(WORD_OR_EMOJI) ?? []);
  const telling = clauses.map(tellingWords).filter(words => words.length > 0);
  if (telling.length > 0) {
    return telling;
  }
  // On their own, "still" and "so-so" are feelings, and so may ":(" be.
  const all = clauses.flat();
  return [
    (all.length > 0 ? all : (text.match(/\S+/g) ?? [])).map(word => ({
      text: word,
    })),
  ];
}

/** The words that carry a text's meaning, whatever their clause. */
export function wordsOf(text: string): string[] {
  return clausesOf(text)
    .flat()
    .map(word => word.text);
}

export function isFiller(word: string): boolean {
  return [FILLERS, WRITER, FEELING].some(words => words.has(word));
}
