import type { Emotion } from '@/types/emotion';
import { childrenOf, leavesOf, PRIMARIES } from './catalogue';

// A choice is a list of emotions at any level, each standing for its leaves.

export function leafIdsOf(choice: readonly string[]): string[] {
  return [...new Set(choice.flatMap(leavesOf).map(({ id }) => id))];
}

/** Whether all of an emotion's leaves are among these, none, or only some. */
export function coverage(
  leafIds: readonly string[],
  emotionId: string,
): boolean | 'mixed' {
  const isChosen = ({ id }: Emotion): boolean => leafIds.includes(id);
  const leaves = leavesOf(emotionId);
  return leaves.every(isChosen) || (leaves.some(isChosen) && 'mixed');
}

/** Adds or removes an emotion, and gives the choice in the fewest names. */
export function toggleEmotion(
  choice: readonly string[],
  emotionId: string,
): string[] {
  const own = leafIdsOf([emotionId]);
  const before = leafIdsOf(choice);
  const after =
    coverage(before, emotionId) === true
      ? before.filter(id => !own.includes(id))
      : [...before, ...own];

  const namesFor = ({ id }: Emotion): string[] =>
    coverage(after, id) === true ? [id] : childrenOf(id).flatMap(namesFor);
  return PRIMARIES.flatMap(namesFor);
}
