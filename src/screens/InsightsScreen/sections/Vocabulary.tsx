import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { space, useTextScale } from '@/theme';
import type { LeafCounts } from '@/types/emotion';
import { LEAVES, PRIMARIES } from '@/utils/emotions/catalogue';
import { countNamed } from '@/utils/patterns/insights';
import { arcOf, wedgePath } from '@/utils/wheel/ring';

const RING = { outer: 48, inner: 26 };
const LEAST_TEXT_WIDTH = 130;

/** Turns the ring so that Joy's leaves straddle the top, as on the wheel. */
const TURNED_BY = (LEAVES.length / PRIMARIES.length - 1) / 2;

/** How many leaves have been named, beside a wheel with those coloured in. */
export function Vocabulary({ counts }: { counts: LeafCounts }): ReactNode {
  const { colors } = useTheme();
  const flexBasis = LEAST_TEXT_WIDTH * useTextScale();
  const named = countNamed(counts);
  return (
    <Card style={styles.card}>
      <Svg aria-hidden width={2 * RING.outer} height={2 * RING.outer}>
        {LEAVES.map(({ id, colorHex }, index) => (
          <Path
            key={id}
            d={wedgePath(
              RING,
              arcOf(index - TURNED_BY, LEAVES.length),
              1.2,
              1.2,
            )}
            fill={counts[id] ? colorHex : colors.emptyDay}
          />
        ))}
      </Svg>
      <View style={[styles.words, { flexBasis }]}>
        <Text variant="h1">
          {named}/{LEAVES.length} <Text variant="strong">named</Text>
        </Text>
        <Text variant="small" tone="textSecondary">
          {named === LEAVES.length
            ? 'You have named every feeling on the wheel.'
            : 'Each new feeling fills in a piece of your wheel.'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.lg,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
