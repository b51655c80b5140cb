import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeMix, MixBar } from '@/components/MixBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { size, space } from '@/theme';
import type { Breakdown } from '@/types/patterns';
import { describeBalance, hasEnoughEntries } from '@/utils/patterns/breakdown';

interface RowProps {
  label: string;
  /** Opens the figure's entries in Search. */
  onPress: () => void;
}

interface FigureProps extends RowProps {
  figure: string;
  /** What the bar adds to the figure, for a screen reader. */
  spoken?: string;
  /** The bar. */
  children: ReactNode;
}

/** A name and its figure, over a bar. */
export function FigureRow({
  label,
  figure,
  spoken,
  onPress,
  children,
}: FigureProps): ReactNode {
  return (
    <Touchable
      aria-label={[label, figure, spoken].filter(Boolean).join(', ')}
      accessibilityHint="Shows them in Search"
      onPress={onPress}
      style={styles.row}
    >
      <Text variant="strong" style={styles.words}>
        {label}
      </Text>
      <Text variant="small" tone="textSecondary" style={styles.words}>
        {figure}
      </Text>
      {children}
    </Touchable>
  );
}

/** Some entries' pleasant share and mix of families, if they are enough to have one. */
export function MixRow({
  breakdown,
  ...row
}: RowProps & { breakdown: Breakdown }): ReactNode {
  return (
    <FigureRow
      {...row}
      figure={describeBalance(breakdown)}
      spoken={describeMix(breakdown.mix)}
    >
      {hasEnoughEntries(breakdown) && (
        <MixBar mix={breakdown.mix} height={12} style={styles.bar} />
      )}
    </FigureRow>
  );
}

const styles = StyleSheet.create({
  // Wider than what it holds, so that the focus ring clears the bar.
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    rowGap: space.xs,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: space.sm,
  },
  words: { flexShrink: 1 },
  bar: { width: '100%' },
});
