import { fold } from '@/utils/text/fold';
import { nameHolds } from './tagList';
import { tagKey } from './tagName';

/** Offered to a journal with no tags. Each becomes a tag only once it is used. */
export const STARTER_TAGS = [
  'work',
  'family',
  'sleep',
  'friends',
  'health',
  'exercise',
];

/** About three rows of a phone, and a chip's icon and padding, in letters. */
const ROOM = 100;
const CHIP_EXTRA = 7;

/** The first names, as many as fill a few rows of chips. */
export function fewRowsOf(names: string[]): string[] {
  let used = 0;
  return names.filter(name => (used += name.length + CHIP_EXTRA) <= ROOM);
}

/** The name as `names` spell it, if it is among them. */
export function findName(names: string[], name: string): string | undefined {
  const key = tagKey(name);
  return names.find(other => tagKey(other) === key);
}

export function withName(names: string[], name: string): string[] {
  return findName(names, name) === undefined ? [...names, name] : names;
}

/** Adds a chip at the end, so that none moves under a thumb. One that is there takes this spelling. */
export function withChip(chips: string[], name: string): string[] {
  const respelt = chips.map(chip => findName([name], chip) ?? chip);
  return withName(respelt, name);
}

/** The names that hold `typed`: the same name first, then those that start with it. */
export function suggestNames(names: string[], typed: string): string[] {
  const same = findName(names, typed);
  const sought = fold(typed.trim());
  const holding = names.filter(name => nameHolds(name, typed));
  const starting = holding.filter(name => fold(name).startsWith(sought));
  return [...new Set([...(same ? [same] : []), ...starting, ...holding])];
}
