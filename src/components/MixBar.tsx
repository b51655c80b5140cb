import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { lookOf, radius } from '@/theme';
import type { Share } from '@/types/emotion';
import { emotionOf } from '@/utils/emotions/catalogue';
import { formatNumber } from '@/utils/time/format';

interface Props {
  mix: Share[];
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** "Joy 12, Fear 3". */
export function describeMix(mix: Share[]): string {
  return mix
    .map(
      ({ primaryId, count }) =>
        `${emotionOf(primaryId).name} ${formatNumber(count)}`,
    )
    .join(', ');
}

/** A bar of primaries, each as wide as its share. */
export function MixBar({ mix, height = 8, style }: Props): ReactNode {
  return mix.length === 0 ? null : (
    <View
      accessible
      role="img"
      aria-label={describeMix(mix)}
      style={[styles.bar, { height }, style]}
    >
      {mix.map(({ primaryId, count }, index) => (
        <View
          key={index}
          style={[
            styles.share,
            { flexGrow: count, backgroundColor: lookOf(primaryId).color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 1.5,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  share: { flexBasis: 0, minWidth: 2 },
});
