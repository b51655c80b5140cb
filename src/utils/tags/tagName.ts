import { TAG_NAME_LIMIT } from '@/constants/limits';
import { countCharacters, isStorable } from '@/utils/text/characters';
import {
  withoutInvisibles,
  withPlainApostrophes,
} from '@/utils/text/lookalikes';

export const TAG_NAME_TAKEN = 'You already have a tag with this name';

/**
 * Unicode case folding, which JavaScript lacks, by way of upper case. Dotless ı
 * is the one letter that would not come back from there.
 */
function foldCase(text: string): string {
  return text
    .replace(/[^ı]+/g, run => run.toLowerCase().toUpperCase().toLowerCase())
    .replace(/ς/g, 'σ');
}

/**
 * Two names are the same tag when their keys are equal. Accents count. Case does
 * not, nor invisible characters, repeated spaces or the shape of an apostrophe.
 * Keys are stored, so a change here needs a migration.
 */
export function tagKey(name: string): string {
  const visible = withoutInvisibles(name).trim().replace(/\s+/g, ' ');
  const composed = visible.normalize('NFC').replace(/İ/g, 'i');
  return withPlainApostrophes(foldCase(composed).normalize('NFC'));
}

/** The name, or "Unnamed" for one of invisible characters alone, which version 1 journals and exports can hold. */
export function visibleTagName(name: string): string {
  return name.trim() !== '' && tagKey(name) === '' ? 'Unnamed' : name;
}

/** What is wrong with a name by itself, or null. */
export function tagNameProblem(name: string): string | null {
  if (tagKey(name) === '') {
    return 'Enter a name for the tag';
  }
  if (countCharacters(name.trim()) > TAG_NAME_LIMIT) {
    return `A tag's name can have up to ${TAG_NAME_LIMIT} characters`;
  }
  return isStorable(name)
    ? null
    : "This name has a character that can't be saved";
}
