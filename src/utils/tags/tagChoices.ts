import type { Tag } from '@/types/journal';
import { fold } from '@/utils/text/fold';
import { nameHolds } from './tagList';
import { tagKey } from './tagName';

/** Offered until the journal has as many tags of its own. Each becomes a tag only once it is used. */
export const STARTER_TAGS = [
  'work',
  'family',
  'sleep',
  'friends',
  'health',
  'exercise',
];

/** The width of about two rows of a phone, and of a chip's padding, in letters. */
const FEW_ROWS_WIDTH = 85;
const CHIP_PADDING = 5;

/** The first names, as many as fill a few rows of chips. */
export function fewRowsOf(names: string[]): string[] {
  let used = 0;
  return names.filter(
    name => (used += name.length + CHIP_PADDING) <= FEW_ROWS_WIDTH,
  );
}

/** The name as `names` spell it, if it is among them. */
export function findName(names: string[], name: string): string | undefined {
  const key = tagKey(name);
  return names.find(other => tagKey(other) === key);
}

function unusedStarters(names: string[]): string[] {
  return names.length < STARTER_TAGS.length
    ? STARTER_TAGS.filter(starter => !findName(names, starter))
    : [];
}

/** Every name that a form offers: the journal's tags, then the unused starters. */
export function namesOnOffer(tags: Tag[]): string[] {
  const names = tags.map(tag => tag.name);
  return [...names, ...unusedStarters(names)];
}

/** The chips that a form opens with. */
export function firstChips(tags: Tag[]): string[] {
  const names = tags.map(tag => tag.name);
  return [...fewRowsOf(names), ...unusedStarters(names)];
}

export function withName(names: string[], name: string): string[] {
  return findName(names, name) === undefined ? [...names, name] : names;
}

/** Adds a chip at the end, so that none moves under a thumb. One that is there takes this spelling. */
export function withChip(chips: string[], name: string): string[] {
  const respelt = chips.map(chip => findName([name], chip) ?? chip);
  return withName(respelt, name);
}

function namesStartingWith(names: string[], typed: string): string[] {
  const start = fold(typed.trim());
  return names.filter(name => fold(name).startsWith(start));
}

/** The names that `typed` may be the unfinished start of. None if it is one of them whole. */
export function completionsOf(names: string[], typed: string): string[] {
  return findName(names, typed)
    ? []
    : [...new Set(namesStartingWith(names, typed))];
}

/** The names that hold `typed`: the same name first, then those that start with it. */
export function suggestNames(names: string[], typed: string): string[] {
  const same = findName(names, typed);
  const holding = names.filter(name => nameHolds(name, typed));
  const starting = namesStartingWith(holding, typed);
  return [...new Set([...(same ? [same] : []), ...starting, ...holding])];
}
