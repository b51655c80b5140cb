import type { ReactNode } from 'react';
import { Rise } from '@/components/Rise';
import { space } from '@/theme';
import type { Emotion, LeafCounts } from '@/types/emotion';
import { LeafCard } from '../components/LeafCard';

interface Props {
  leaves: (Emotion & { caption?: string })[];
  counts: LeafCounts | undefined;
  focusId?: string;
  onChoose: (emotionId: string) => void;
}

export function Leaves({
  leaves,
  counts,
  focusId,
  onChoose,
}: Props): ReactNode {
  return leaves.map((leaf, index) => (
    <Rise key={leaf.id} from={space.md * (index + 1)}>
      <LeafCard
        leaf={leaf}
        count={counts && (counts[leaf.id] ?? 0)}
        caption={leaf.caption}
        takesFocus={leaf.id === focusId}
        onPress={() => onChoose(leaf.id)}
      />
    </Rise>
  ));
}
