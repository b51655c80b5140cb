import catalogue from '@/assets/emotions.json';
import type { Emotion, LeafCounts, Primary, Share } from '@/types/emotion';

export const EMOTIONS = catalogue as Emotion[];
export const PRIMARIES = EMOTIONS.filter(
  ({ level }) => level === 1,
) as Primary[];
export const LEAVES = EMOTIONS.filter(({ level }) => level === 3);

const byId = new Map(EMOTIONS.map(emotion => [emotion.id, emotion]));

export function isLeafId(id: string): boolean {
  return byId.get(id)?.level === 3;
}

export function emotionOf(id: string): Emotion {
  const emotion = byId.get(id);
  if (!emotion) {
    throw new RangeError('Not in the emotion catalogue');
  }
  return emotion;
}

export function childrenOf(id: string): Emotion[] {
  return EMOTIONS.filter(({ parentId }) => parentId === id);
}

/** Everything under an emotion, each child followed by its own. */
export function descendantsOf(id: string): Emotion[] {
  return childrenOf(id).flatMap(child => [child, ...descendantsOf(child.id)]);
}

/** From the primary down to the emotion itself. */
export function lineageOf(id: string): Emotion[] {
  const emotion = emotionOf(id);
  return emotion.parentId
    ? [...lineageOf(emotion.parentId), emotion]
    : [emotion];
}

export function primaryOf(id: string): Primary {
  const emotion = emotionOf(id);
  return emotion.parentId ? primaryOf(emotion.parentId) : (emotion as Primary);
}

/** The leaves at or below an emotion of any level. */
export function leavesOf(id: string): Emotion[] {
  return isLeafId(id)
    ? [emotionOf(id)]
    : childrenOf(id).flatMap(child => leavesOf(child.id));
}

/** Where an emotion sits on the wheel: "Sadness · Alone" for Lonely. */
export function branchLabel(id: string): string {
  return lineageOf(id)
    .slice(0, -1)
    .map(({ name }) => name)
    .join(' · ');
}

/** Adds leaves up into their primaries, the largest first. */
export function mixOf(counts: LeafCounts): Share[] {
  return PRIMARIES.map(({ id }) => ({
    primaryId: id,
    count: leavesOf(id).reduce((sum, leaf) => sum + (counts[leaf.id] ?? 0), 0),
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}
