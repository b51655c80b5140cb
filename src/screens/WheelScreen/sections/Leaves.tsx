import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rise } from '@/components/Rise';
import { useJournal } from '@/hooks/useJournal';
import { space } from '@/theme';
import { emotionOf } from '@/utils/emotions/catalogue';
import { LeafCard } from '../components/LeafCard';

interface Props {
  leaves: { leafId: string; term?: string }[];
  focusId?: string;
  onChoose: (leafId: string) => void;
}

export function Leaves({ leaves, focusId, onChoose }: Props): ReactNode {
  const counts = useJournal('leafCounts', []).data;
  return (
    <View style={styles.cards}>
      {leaves.map(({ leafId, term }, index) => (
        <Rise key={leafId} from={space.md * (index + 1)}>
          <LeafCard
            leaf={emotionOf(leafId)}
            count={counts && (counts[leafId] ?? 0)}
            foundBy={term}
            takesFocus={leafId === focusId}
            onPress={() => onChoose(leafId)}
          />
        </Rise>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
