import { termsInBodyLines } from './bodyLines';
import { isTrouble, NEGATIONS, tellsOfLack } from './cues';
import { lackOf, type Reading } from './reading';
import { completionsOf, correctionOf, slipsOf } from './spelling';
import {
  isPleasantTerm,
  keyOf,
  termByStem,
  type Term,
  type Vocabulary,
} from './vocabulary';
import { isFiller } from './words';

/** More words than this are a sentence, in which some word always looks like a feeling. */
const MOST_WORDS = 2;
const MOST_LETTERS = 30;

type Guess = (words: string[], vocabulary: Vocabulary) => Reading[];

const listOf = (term?: Term): Term[] => (term ? [term] : []);
const respelt = (term: Term): Reading => ({ ...term, isRespelt: true });

const asOtherForm: Guess = words => listOf(termByStem(words));

const asUnfinished: Guess = (words, vocabulary) =>
  [...completionsOf(words, vocabulary), ...slipsOf(words, vocabulary)].map(
    respelt,
  );

/** "Unexcited" and "joyless" lack "excited" and "joy". */
const asAffixed: Guess = words => {
  const root = keyOf(words).replace(/^(un|dis)|less(ness)?$/, '');
  if (root === keyOf(words)) {
    return [];
  }
  const known = termByStem(['not', root]) ?? termByStem(['no', root]);
  return known ? [known] : listOf(termByStem([root])).flatMap(lackOf);
};

const asMisspelt: Guess = (words, vocabulary) =>
  listOf(correctionOf(words, vocabulary)).map(respelt);

/** From the surest to the boldest. The first that recognises anything gives the answer. */
const GUESSES = [
  termsInBodyLines,
  asOtherForm,
  asUnfinished,
  asAffixed,
  asMisspelt,
];

/** Three words may still be about the body, or the start of a long phrase. */
const PHRASE_GUESSES = [termsInBodyLines, asUnfinished];

const guessWhole: Guess = (words, vocabulary) => {
  for (const guess of words.length > MOST_WORDS ? PHRASE_GUESSES : GUESSES) {
    const readings = guess(words, vocabulary).filter(
      reading => !isPleasantTerm(reading) || !words.some(isTrouble),
    );
    if (readings.length > 0) {
      return readings;
    }
  }
  return [];
};

const isHard = (reading: Reading): boolean => !isPleasantTerm(reading);

/**
 * What a word or two that the finder does not know may have been meant as. A
 * guess is pleasant only if it accounts for every word, and none denies it.
 */
export const guessAt: Guess = (words, vocabulary) => {
  const [first = '', ...rest] = words;
  if (
    words.length > MOST_WORDS + 1 ||
    keyOf(words).length > MOST_LETTERS ||
    words.every(word => NEGATIONS.has(word)) ||
    (rest.length > 0 && words.every(isFiller))
  ) {
    return [];
  }
  const isDenied = tellsOfLack(first, 0, words);
  const whole = guessWhole(words, vocabulary).filter(
    reading => !isDenied || isHard(reading),
  );
  if (whole.length > 0 || words.length !== MOST_WORDS) {
    return whole;
  }
  return isDenied
    ? guessWhole(rest, vocabulary).flatMap(lackOf)
    : words
        .flatMap(word =>
          [asOtherForm, asMisspelt].flatMap(guess => guess([word], vocabulary)),
        )
        .filter(isHard);
};
