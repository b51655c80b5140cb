/** In code points, so that 😀 is one. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** A surrogate pair, which is captured, or else NUL or a lone surrogate. */
const PAIR_OR_UNSTORABLE =
  /([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g;

/** Puts U+FFFD for what native code would not keep: NUL ends a text, and a lone surrogate has no UTF-8 form. */
export function toStorable(text: string): string {
  return text.replace(PAIR_OR_UNSTORABLE, (_, pair) => pair ?? '\ufffd');
}

/** Whether SQLite would keep the text as it is. */
export function isStorable(text: string): boolean {
  return toStorable(text) === text;
}
