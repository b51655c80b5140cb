import { isTrouble, tellsOfLack, tellsOfLoss } from './cues';
import { readClause } from './mentions';
import { lackOf, withoutPleasantLeaves, type Reading } from './reading';
import type { Stance } from './stance';
import { isPleasantTerm, type Term, type Vocabulary } from './vocabulary';
import type { Word } from './words';

/** Among more other words than this, a word in passing says little about the writer. */
const FEW_WORDS = 4;

export interface SentenceReading {
  readings: Reading[];
  /** The words that are no part of any feeling. */
  otherWords: string[];
}

/**
 * The feelings that a text names, spelt exactly, with the hard ones first. A
 * wrong pleasant card hurts more than a missing one, so it needs more evidence.
 */
export function readSentence(
  clauses: Word[][],
  vocabulary: Vocabulary,
): SentenceReading {
  const read = clauses.map(clause => readClause(clause, vocabulary));
  // What a clause denies may be a feeling in an earlier one: "Happy? Not at all."
  const lastLack = read
    .map(clause =>
      [tellsOfLack, tellsOfLoss].some(cue => clause.otherWords.some(cue)),
    )
    .lastIndexOf(true);
  const mentions = read.flatMap((clause, at) =>
    clause.mentions.filter(
      ({ term, stance }) =>
        !isPleasantTerm(term) ||
        stance === 'lacking' ||
        at > lastLack ||
        (at === lastLack && stance === 'own'),
    ),
  );
  const otherWords = read.flatMap(clause => clause.otherWords);
  const held = (stance: Stance, pleasant: boolean): Term[] =>
    mentions
      .filter(
        each =>
          each.stance === stance && isPleasantTerm(each.term) === pleasant,
      )
      .map(({ term }) => term);

  const lacking = held('lacking', true).flatMap(lackOf);
  const hard = [...held('own', false), ...lacking];
  const isShort = otherWords.length <= FEW_WORDS;
  const isClouded =
    lacking.length > 0 ||
    hard.some(({ text }) => text.startsWith('not ')) ||
    otherWords.some(isTrouble);
  const pleasant = isClouded
    ? []
    : [
        ...held('own', true),
        ...(isShort && hard.length === 0 ? held('in passing', true) : []),
      ];
  const lastResort =
    isShort && hard.length + pleasant.length === 0
      ? held('doubtful', false)
      : [];

  return {
    readings: [
      ...[...hard, ...lastResort].map(withoutPleasantLeaves),
      ...pleasant,
    ],
    otherWords,
  };
}
