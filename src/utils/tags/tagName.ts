import { TAG_NAME_LIMIT } from '@/constants/limits';
import { countCharacters, isStorable } from '@/utils/text/characters';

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

/** Two names are the same tag when their keys are equal. Case does not count, and accents do. */
export function tagKey(name: string): string {
  const composed = name.trim().normalize('NFC').replace(/İ/g, 'i');
  return foldCase(composed).normalize('NFC');
}

/** What is wrong with a name by itself, or null. */
export function tagNameProblem(name: string): string | null {
  const length = countCharacters(name.trim());
  if (length === 0) {
    return 'Enter a name for the tag';
  }
  if (length > TAG_NAME_LIMIT) {
    return `A tag's name can have up to ${TAG_NAME_LIMIT} characters`;
  }
  return isStorable(name)
    ? null
    : "This name has a character that can't be saved";
}
