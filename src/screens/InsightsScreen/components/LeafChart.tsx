import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { space, useTextScale } from '@/theme';
import { countEntries, formatNumber } from '@/utils/time/format';
import type { LeafTally } from '@/utils/patterns/vocabulary';
import { Bars } from './Bars';

const LINE = 20;
const ABOVE_LINE = 10;
const BELOW_LINE = 16;

interface Props {
  tallies: LeafTally[];
  onOpen: (leafId: string) => void;
}

/** The chart is one picture, so a button with the name and the count lies over each bar. */
export function LeafChart({ tallies, onOpen }: Props): ReactNode {
  const [width, onLayout] = useMeasuredWidth(2 * (space.lg + space.card));
  const scale = useTextScale();
  const stacked = scale > 1.5;
  const height = ABOVE_LINE + LINE * scale * (stacked ? 2 : 1) + BELOW_LINE;
  return (
    <View onLayout={onLayout}>
      <Bars tallies={tallies} width={width} height={height * tallies.length} />
      {tallies.map(({ leaf, count }) => (
        <Touchable
          key={leaf.id}
          aria-label={`${leaf.name}, ${countEntries(count)}`}
          accessibilityHint="Shows them in Search"
          onPress={() => onOpen(leaf.id)}
          style={[styles.row, !stacked && styles.inLine, { height }]}
        >
          <Text variant="strong">{leaf.name}</Text>
          <View style={styles.count}>
            <Text tone="textSecondary">{formatNumber(count)}</Text>
            <Icon name="chevron-right" size={18} tone="textSecondary" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider and lower than its share of the chart, so that the focus ring clears the bar.
  row: {
    top: ABOVE_LINE / 2,
    paddingTop: ABOVE_LINE / 2,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    alignItems: 'flex-start',
  },
  inLine: { flexDirection: 'row', justifyContent: 'space-between' },
  count: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.xs },
});
