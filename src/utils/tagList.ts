import type { Tag } from '@/types/journal';
import { fold } from './fold';

/** The tags whose names hold the text, whatever its case or accents, from A to Z. */
export function tagsMatching<Listed extends Pick<Tag, 'name'>>(
  tags: Listed[],
  text: string,
): Listed[] {
  const wanted = fold(text).trim();
  const collator = new Intl.Collator(undefined, { numeric: true });
  return tags
    .filter(({ name }) => fold(name).includes(wanted))
    .sort((a, b) => collator.compare(a.name, b.name));
}
