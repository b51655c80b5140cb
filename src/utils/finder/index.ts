import { speaksOfSelfHarm } from '@/utils/support/selfHarm';
import { guessAt } from './guesses';
import { ownWordFor } from './ownWord';
import { withoutPleasantLeaves, type Reading } from './reading';
import { readSentence } from './sentence';
import { BUILT_IN, keyOf, termByStem, type Vocabulary } from './vocabulary';
import { clausesOf, wordsOf } from './words';

export { withLearntWords } from './vocabulary';

const MOST_LEAVES = 3;

/** What is offered under the support card, after any hard feeling that the text names. */
const DESPAIR: Reading = { text: '', leafIds: ['helpless', 'numb'] };

export interface Found {
  leafId: string;
  /** What the typing was taken to mean: "bored" for "bor". */
  term?: string;
  /** The leaf stands for the lack of that term. */
  isLacking?: boolean;
  /** The user's own word, to keep beside the leaf. */
  word?: string;
}

/** Every reading's nearest leaf comes before any reading's second. */
function nearestLeaves(readings: Reading[]): [string, Reading][] {
  const nearest = new Map<string, Reading>();
  readings
    .flatMap(reading =>
      reading.leafIds.map((leafId, rank) => ({ leafId, reading, rank })),
    )
    .sort((a, b) => a.rank - b.rank)
    .forEach(({ leafId, reading }) =>
      nearest.set(leafId, nearest.get(leafId) ?? reading),
    );
  return [...nearest].slice(0, MOST_LEAVES);
}

/** Reads a text as one term, or else as a sentence, or else by guessing. */
function read(
  text: string,
  vocabulary: Vocabulary,
): { readings: Reading[]; saysMore: boolean } {
  const words = wordsOf(text);
  const term = vocabulary.get(keyOf(words));
  if (term) {
    return { readings: [term], saysMore: false };
  }
  const { readings, otherWords } = readSentence(clausesOf(text), vocabulary);
  return readings.length > 0 || otherWords.length < words.length
    ? { readings, saysMore: otherWords.some(word => word !== 'and') }
    : { readings: guessAt(words, vocabulary), saysMore: false };
}

/** Up to three leaves for whatever someone typed, the nearest first. */
export function findFeelings(
  text: string,
  vocabulary: Vocabulary = BUILT_IN,
): Found[] {
  if (speaksOfSelfHarm(text)) {
    const named = readSentence(clausesOf(text), BUILT_IN)
      .readings.filter(({ isLacking }) => !isLacking)
      .map(withoutPleasantLeaves);
    return nearestLeaves([...named, DESPAIR]).map(([leafId]) => ({ leafId }));
  }
  const { readings, saysMore } = read(text, vocabulary);
  return nearestLeaves(readings).map(([leafId, reading]) =>
    // A completion does not put such words in anyone's mouth.
    speaksOfSelfHarm(reading.text)
      ? { leafId }
      : {
          leafId,
          term: reading.text,
          isLacking: reading.isLacking,
          word:
            saysMore && !reading.isLacking
              ? undefined
              : ownWordFor(text, reading, leafId),
        },
  );
}

/** The nearest leaf to a term that the finder knows, in any of its forms, or null. It makes no guesses. */
export function leafForWord(text: string): string | null {
  const words = wordsOf(text);
  return (BUILT_IN.get(keyOf(words)) ?? termByStem(words))?.leafIds[0] ?? null;
}
