import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { LARGE_TEXT, space, useTextScale } from '@/theme';
import { emotionOf } from '@/utils/emotions/catalogue';
import { useIsShort } from '../hooks/useIsShort';

/** Under this width six chips take three rows, which would push the year off a short screen. */
const TWO_ROWS = 360;

function OneRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      style={styles.toEdges}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Familiar feelings, each of which skips the wheel. */
export const LogAgain = memo(
  ({ leafIds }: { leafIds: string[] }): ReactNode => {
    const navigation = useAppNavigation();
    const isNarrow = useWindowDimensions().width < TWO_ROWS;
    // At large text the year cannot fit anyway, and nothing should scroll sideways.
    const hasLargeText = useTextScale() > LARGE_TEXT;
    const Chips = useIsShort() && isNarrow && !hasLargeText ? OneRow : ChipRow;
    return leafIds.length === 0 ? null : (
      <Card style={styles.card}>
        <SectionLabel variant="title" tone="text">
          Log again
        </SectionLabel>
        <Chips>
          {leafIds.map(emotionOf).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`Log ${name} again`}
              emotionId={id}
              onPress={() =>
                navigation.navigate('Entry', { emotionId: id, via: 'again' })
              }
            />
          ))}
        </Chips>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  toEdges: { marginHorizontal: -space.card },
  row: { gap: space.sm, paddingHorizontal: space.card },
});
