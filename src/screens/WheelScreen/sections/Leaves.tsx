import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useJournal } from '@/hooks/useJournal';
import type { Found } from '@/utils/finder';
import { LeafCard } from '../components/LeafCard';

interface Props {
  leaves: Found[];
  focusId?: string;
  onChoose: (leaf: Found) => void;
}

/** A card for each of some leaves. */
export function Leaves({ leaves, focusId, onChoose }: Props): ReactNode {
  const { isFocused } = useNavigation();
  const counts = useJournal('leafCounts', [], { enabled: isFocused }).data;
  return leaves.map(leaf => (
    <LeafCard
      key={leaf.leafId}
      {...leaf}
      count={counts && (counts[leaf.leafId] ?? 0)}
      takesFocus={leaf.leafId === focusId}
      onPress={() => onChoose(leaf)}
    />
  ));
}
