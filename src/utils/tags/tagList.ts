import type { Tag } from '@/types/journal';
import { fold } from '@/utils/text/fold';

/** Whether a tag's name holds what was typed, whatever its case or accents. */
export function nameHolds(name: string, typed: string): boolean {
  return fold(name).includes(fold(typed).trim());
}

/** The tags whose names hold the text, from A to Z. */
export function tagsMatching<Listed extends Pick<Tag, 'name'>>(
  tags: Listed[],
  text: string,
): Listed[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return tags
    .filter(({ name }) => nameHolds(name, text))
    .sort((a, b) => collator.compare(a.name, b.name));
}
