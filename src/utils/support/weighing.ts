import { CUES, LINKS, NEUTRAL, PREPOSITIONS, type Subject } from './cues';
import { listPattern } from './listPattern';
import { ENOUGH, WEIGHTS } from './weights';

/** Over how many words a cue bears on a subject. */
const REACH = 7;

/** Fewer words than this are a term, such as "giving up". */
const SENTENCE = 4;

/** No more than this share of a veiled sentence is everyday words. */
const VEILED_SHARE = 1 / 7;

/** Among this many everyday words, a subject weighs one less. */
const CROWD = 4;

const OTHER_PERSON = /^(he|she|they|we|you|his|her|their|your)(s|re|d|ll)?\b/;

const LISTS = {
  ...CUES,
  link: LINKS,
  preposition: PREPOSITIONS,
  neutral: NEUTRAL,
};
type Kind = keyof typeof LISTS;

/** An entry of a list, found in the words from `start` up to `end`. */
interface Mention {
  kind: Kind;
  start: number;
  end: number;
}

/** A word that is in no list is taken to name something everyday. */
const isEveryday = (word: Mention[]): boolean => word.length === 0;

let patterns: [Kind, RegExp][] | undefined;

/** For each word of a text, the mentions that it is part of. */
function mentionsByWord(plain: string): Mention[][] {
  patterns ??= Object.entries(LISTS).map(([kind, list]) => [
    kind as Kind,
    listPattern(list),
  ]);
  const words = [...plain.matchAll(/\w+/g)];
  const wordAt = new Map(words.map(({ index }, at) => [index, at]));
  const mentions = words.map((): Mention[] => []);
  for (const [kind, pattern] of patterns) {
    for (const match of plain.matchAll(pattern)) {
      const start = wordAt.get(match.index) ?? 0;
      const end = start + match[0].split(' ').length;
      mentions.slice(start, end).forEach(all => all.push({ kind, start, end }));
    }
  }
  return mentions;
}

/** Whether some words begin, past those of the `skipped` kinds, with an everyday one. */
function leadsToEveryday(words: Mention[][], skipped: Kind[]): boolean {
  const first = words.find(
    word => !word.some(({ kind }) => skipped.includes(kind)),
  );
  return first !== undefined && isEveryday(first);
}

/** A subject's weight with the cues around it. Each kind counts once, in any order. */
function weightOf(
  { kind, start, end }: Mention,
  words: Mention[][],
  implied: Kind[],
): number {
  const weights: Record<string, number> = WEIGHTS[kind as Subject];
  const before = words.slice(Math.max(0, start - REACH), start).reverse();
  const after = words.slice(end, end + REACH);
  const around = [...before, ...after];
  const cues = around
    .flat()
    .filter(other => other.end <= start || other.start >= end)
    .map(other => other.kind);
  const isSaidOfEveryday =
    leadsToEveryday(before, ['link']) ||
    leadsToEveryday(after, ['link', 'preposition']);
  return [
    kind,
    ...new Set([...implied, ...cues]),
    ...(isSaidOfEveryday ? ['everyday'] : []),
  ].reduce(
    (sum, cue) => sum + (weights[cue] ?? 0),
    around.filter(isEveryday).length >= CROWD ? -1 : 0,
  );
}

/** Whether the cues in a plainly spelt text add up, around any one subject. */
export function cuesAddUp(plain: string): boolean {
  const words = mentionsByWord(plain);
  // A fragment is about its writer: "staring at the pills".
  const implied: Kind[] = OTHER_PERSON.test(plain) ? [] : ['writer'];
  // A veiled sentence takes care to name little: "I know how I would do it".
  const isVeiled =
    words.length >= SENTENCE &&
    words.filter(isEveryday).length / words.length <= VEILED_SHARE;
  const needed = isVeiled ? ENOUGH - 1 : ENOUGH;
  return words
    .flat()
    .some(
      each => each.kind in WEIGHTS && weightOf(each, words, implied) >= needed,
    );
}
