import type { PrimaryId } from '@/types/emotion';
import { EMOTIONS, primaryOf } from './catalogue';

const PLEASANT_FAMILIES: PrimaryId[] = ['joy', 'love', 'peace'];

const PLEASANT_IDS = new Set(
  EMOTIONS.map(({ id }) => id).filter(id =>
    PLEASANT_FAMILIES.includes(primaryOf(id).id),
  ),
);

/** Whether an emotion of any level is on the wheel's pleasant side. The other side is "hard". */
export function isPleasant(emotionId: string): boolean {
  return PLEASANT_IDS.has(emotionId);
}
