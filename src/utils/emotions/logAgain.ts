/** How many feelings "Log again" offers. */
export const LOG_AGAIN_PLACES = 6;

/** An entry counts half as much as one this many entries newer. */
const HALF_LIFE = 40;

/**
 * Distinct leaves, the most familiar first. That is the one named last, and then
 * the others by how often and how lately they were named.
 */
export function byFamiliarity(newestFirst: string[]): string[] {
  const scores = new Map<string, number>();
  newestFirst.forEach((id, age) => {
    const weight = age === 0 ? newestFirst.length : 0.5 ** (age / HALF_LIFE);
    scores.set(id, (scores.get(id) ?? 0) + weight);
  });
  return [...scores].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}

/**
 * The pinned leaves and the most familiar ones. Each that was in `before` keeps
 * its place, and a newcomer takes the place of one that has dropped out.
 */
export function arrangePlaces(
  before: string[],
  pinned: string[],
  familiar: string[],
): string[] {
  const offered = [...new Set([...pinned, ...familiar])].slice(
    0,
    LOG_AGAIN_PLACES,
  );
  // With fewer to offer, the last move up into the gaps, so that the rest stay put.
  const kept = before.slice(0, offered.length);
  const newcomers = offered.filter(id => !kept.includes(id));
  return kept
    .flatMap(id => (offered.includes(id) ? id : newcomers.splice(0, 1)))
    .concat(newcomers);
}
