import { escapeUTF8 } from 'entities/escape';

/** NUL and half an emoji, which would end or break the page on its way into a phone's web view. */
const UNPRINTABLE = /[\0\ud800-\udfff]/gu;

/** Makes any text safe to stand between tags or in an attribute. */
export function escapeText(text: string): string {
  return escapeUTF8(text.replace(UNPRINTABLE, '\ufffd'));
}
