import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Patches } from '@/components/Patches';
import { Text } from '@/components/Text';
import { space, useTextScale } from '@/theme';
import type { LeafCounts } from '@/types/emotion';
import { LEAVES, PRIMARIES, primaryOf } from '@/utils/emotions/catalogue';
import { countNamed } from '@/utils/patterns/vocabulary';
import { arcOf, wedgePath } from '@/utils/wheel/ring';

const RING = { outer: 48, inner: 26 };
const LEAST_TEXT_WIDTH = 130;

/** Turns the ring so that Joy's leaves straddle the top, as on the wheel. */
const TURNED_BY = (LEAVES.length / PRIMARIES.length - 1) / 2;

/** How many leaves have been named, beside a wheel with those coloured in. */
export const Vocabulary = memo(
  ({ counts }: { counts: LeafCounts }): ReactNode => {
    const flexBasis = LEAST_TEXT_WIDTH * useTextScale();
    const named = countNamed(counts);
    return (
      <Card style={styles.card}>
        <View aria-hidden>
          <Patches
            width={2 * RING.outer}
            height={2 * RING.outer}
            patches={LEAVES.map(({ id }, index) => ({
              ink: counts[id] ? primaryOf(id).id : 'empty',
              path: wedgePath(
                RING,
                arcOf(index - TURNED_BY, LEAVES.length),
                1.2,
                1.2,
              ),
            }))}
          />
        </View>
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
  },
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.lg,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
