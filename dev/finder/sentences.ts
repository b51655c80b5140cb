import { readFileSync } from 'node:fs';
import { MersenneTwister19937, shuffle } from 'random-js';

/**
 * A model-labelled sentence. Its label is the primary of the feeling that it
 * names, `hard` if it is unpleasant without naming one, `self-harm`, or `idiom`
 * if it only sounds like self-harm.
 */
export interface Sentence {
  label: string;
  text: string;
}

const SEED = 20;

const GROUPS = readFileSync('dev/finder/sentences.txt', 'utf8')
  .split(/^# /m)
  .slice(1)
  .map(group => {
    const [label = '', ...texts] = group.trim().split(/\r?\n/);
    return shuffle(MersenneTwister19937.seed(SEED), texts).map(
      (text): Sentence => ({ label, text }),
    );
  });

const half = (parity: number): Sentence[] =>
  GROUPS.flatMap(group => group.filter((_, at) => at % 2 === parity));

/** The half that the rules are tuned on. */
export const TUNING = half(0);

/** The half that is kept for measuring. */
export const HELD_OUT = half(1);
