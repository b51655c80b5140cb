/** The same for words that differ only by doubled letters or spaces. */
export function outlineOf(text: string): string {
  return text.replace(/ /g, '').replace(/(.)\1+/g, '$1');
}

/** A word with each pair of neighbouring letters swapped in turn. */
export function swapsOf(word: string): string[] {
  return Array.from(
    word,
    (letter, at) =>
      word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2),
  );
}
