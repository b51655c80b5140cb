import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { EmotionDot } from '@/components/EmotionDot';
import { Text } from '@/components/Text';
import { LARGE_TEXT, radius, space, tint, useTextScale } from '@/theme';
import type { Emotion } from '@/types/emotion';
import { branchLabel } from '@/utils/emotions/catalogue';
import { countOf } from '@/utils/time/format';
import { useArrivalFocus } from '../hooks/useArrivalFocus';

interface Props {
  leaf: Emotion;
  /** How often it was named. Absent until the journal has answered. */
  count?: number;
  /** The word that led the finder to it. */
  foundBy?: string;
  takesFocus: boolean;
  onPress: () => void;
}

function describeCount(count: number): string {
  return count === 0 ? 'Never named' : countOf(count, 'time');
}

export function LeafCard({
  leaf,
  count,
  foundBy,
  takesFocus,
  onPress,
}: Props): ReactNode {
  const tally = count === undefined ? '' : describeCount(count);
  // Any larger, and the longest name would break in two on a small phone.
  const nameVariant = useTextScale() > LARGE_TEXT ? 'label' : 'h3';
  return (
    <TouchableCard
      ref={useArrivalFocus(takesFocus)}
      testID="leaf-card"
      aria-label={`${leaf.name}. ${leaf.description} ${tally}`.trim()}
      onPress={onPress}
      style={[styles.card, { borderColor: tint(leaf.colorHex, 0.5) }]}
    >
      <View style={styles.top}>
        <View style={styles.name}>
          <EmotionDot emotionId={leaf.id} diameter={16} />
          <Text variant={nameVariant}>{leaf.name}</Text>
        </View>
        {count === 0 ? (
          <View
            style={[styles.new, { backgroundColor: tint(leaf.colorHex, 0.18) }]}
          >
            <Text variant="captionStrong">{tally}</Text>
          </View>
        ) : (
          <Text variant="small" tone="textSecondary">
            {tally}
          </Text>
        )}
      </View>
      <Text variant="large">{leaf.description}</Text>
      {foundBy ? (
        <Text variant="small" tone="textSecondary">
          {branchLabel(leaf.id)}
          {foundBy !== leaf.name.toLowerCase() && `, for “${foundBy}”`}
        </Text>
      ) : null}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderWidth: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  new: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
});
