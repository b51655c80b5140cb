import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MixBar } from '@/components/MixBar';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, space, useTextScale } from '@/theme';
import type { LeafCounts } from '@/types/emotion';
import type { DateRange } from '@/types/time';
import { PRIMARIES } from '@/utils/emotions/catalogue';
import {
  breakdownOf,
  countOfFamily,
  formatShare,
  hasEnoughEntries,
} from '@/utils/patterns/breakdown';
import { describeRange } from '@/utils/time/describeRange';
import { countEntries, formatNumber } from '@/utils/time/format';

const LEAST_WIDTH = 130;

interface Props {
  title: string;
  range: DateRange;
  leaves: LeafCounts;
  onOpen: (range: DateRange) => void;
}

/** One side of "Before and after": a span's entries, family by family. */
export function SpanMix({ title, range, leaves, onOpen }: Props): ReactNode {
  const backgroundColor = useTheme().colors.surface;
  const flexBasis = LEAST_WIDTH * useTextScale();
  const breakdown = breakdownOf(leaves);
  const hasShare = hasEnoughEntries(breakdown);
  const dates = describeRange(range);
  const share = hasShare
    ? `${formatShare(breakdown.pleasant, breakdown.count)} pleasant`
    : 'Too few to say';
  const entries = countEntries(breakdown.count);
  const families = PRIMARIES.map(({ id, name }) => ({
    id,
    name,
    count: formatNumber(countOfFamily(id, breakdown)),
  }));
  const spoken = families.map(({ name, count }) => `${name} ${count}`);

  return (
    <Touchable
      aria-label={[title, share, entries, ...spoken, dates].join(', ')}
      accessibilityHint="Shows them in Search"
      onPress={() => onOpen(range)}
      style={[styles.span, { backgroundColor, flexBasis }]}
    >
      <Text variant="label" tone="textSecondary">
        {title}
      </Text>
      <Text variant="title">{share}</Text>
      <Text variant="small" tone="textSecondary">
        {entries}
      </Text>
      <View style={styles.bar}>
        {hasShare && <MixBar mix={breakdown.mix} height={12} />}
      </View>
      {families.map(({ id, name, count }) => (
        <View key={id} style={styles.family}>
          <PrimaryBadge id={id} diameter={18} iconSize={12} />
          <Text variant="small" style={styles.name}>
            {name}
          </Text>
          <Text variant="small">{count}</Text>
        </View>
      ))}
      <Text variant="caption" tone="textSecondary" style={styles.dates}>
        {dates}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  span: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
  },
  // It keeps its height when empty, so that the two spans' families line up.
  bar: { height: 12, marginBottom: space.xs },
  family: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  dates: { marginTop: space.xs },
});
