/**
 * A pattern for any of a list's entries, as whole words. Commas part the entries.
 * Each is a regular expression in which "*" stands for any ending, and " ~ " for
 * up to three other words. The longest entry is tried first.
 */
export function listPattern(list: string): RegExp {
  const source = list
    .trim()
    .split(/\s*,\s+/)
    .sort((a, b) => b.length - a.length)
    .join('|')
    .replace(/\*/g, '\\w*')
    .replace(/ ~ /g, ' (?:\\w+ ){0,3}');
  return new RegExp(`\\b(?:${source})\\b`, 'g');
}
