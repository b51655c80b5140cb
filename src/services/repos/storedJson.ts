/** Parses a stored JSON value. Undefined if it is missing or damaged. */
export function parseStored(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}
