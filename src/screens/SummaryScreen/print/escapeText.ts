import { escapeUTF8 } from 'entities/escape';
import { toStorable } from '@/utils/text/characters';

/** Makes any text safe to stand between tags, and to hand to a phone's web view. */
export function escapeText(text: string): string {
  return escapeUTF8(toStorable(text));
}
