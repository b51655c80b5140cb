/** One note from several texts, each starting a line. Empty ones are left out. */
export function noteFrom(...texts: (string | null | undefined)[]): string {
  return texts.flatMap(text => text?.trim() || []).join('\n');
}
