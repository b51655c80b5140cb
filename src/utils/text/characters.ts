/** In code points, so that 😀 is one. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Whether SQLite would keep the text as it is. NUL ends it, and a lone surrogate has no UTF-8 form. */
export function isStorable(text: string): boolean {
  return !/[\0\ud800-\udfff]/.test(
    text.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''),
  );
}
