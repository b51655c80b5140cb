import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/Card';
import { EmotionDot } from '@/components/EmotionDot';
import { Text } from '@/components/Text';
import { LARGE_TEXT, space, tint, useTextScale } from '@/theme';
import { branchLabel, emotionOf } from '@/utils/emotions/catalogue';
import type { Found } from '@/utils/finder';
import { countOf } from '@/utils/time/format';
import { useArrivalFocus } from '../hooks/useArrivalFocus';

interface Props extends Found {
  /** How often it was named. Absent until the journal has answered. */
  count?: number;
  takesFocus?: boolean;
  onPress: () => void;
}

function describeCount(count: number): string {
  return count === 0 ? 'Never named' : countOf(count, 'time');
}

/** Where a found leaf is on the wheel, and what led to it. */
function describeFinding({ leafId, term, isLacking }: Found): string {
  const place = branchLabel(leafId);
  return term === emotionOf(leafId).name.toLowerCase()
    ? place
    : `${place}, for ${isLacking ? 'the opposite of ' : ''}“${term}”`;
}

/** A leaf with its body line, and how often it has been named. */
export function LeafCard({
  count,
  takesFocus = false,
  onPress,
  ...found
}: Props): ReactNode {
  const { id, name, description, colorHex } = emotionOf(found.leafId);
  const tally = count !== undefined && describeCount(count);
  const finding = !!found.term && describeFinding(found);
  // Any larger, and the longest name would break in two on a small phone.
  const nameVariant = useTextScale() > LARGE_TEXT ? 'label' : 'h3';
  return (
    <TouchableCard
      ref={useArrivalFocus(takesFocus)}
      testID="leaf-card"
      aria-label={[`${name}.`, tally && `${tally}.`, description, finding]
        .filter(Boolean)
        .join(' ')}
      onPress={onPress}
      style={[styles.card, { borderColor: tint(colorHex, 0.5) }]}
    >
      <View style={styles.top}>
        <EmotionDot emotionId={id} diameter={16} />
        <Text variant={nameVariant} style={styles.name}>
          {name}
        </Text>
        {tally && (
          <Text variant="small" tone="textSecondary">
            {tally}
          </Text>
        )}
      </View>
      <Text variant="input">{description}</Text>
      {finding && (
        <Text variant="small" tone="textSecondary">
          {finding}
        </Text>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, borderWidth: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  name: { flexGrow: 1 },
});
