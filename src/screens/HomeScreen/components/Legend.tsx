import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppWidth } from '@/hooks/useAppWidth';
import { radius, size, space, useTextScale } from '@/theme';
import type { PrimaryId } from '@/types/emotion';
import { PRIMARIES } from '@/utils/emotions/catalogue';
import { ROOMY_CARD, useSideMargin } from '../hooks/useSideMargin';
import { DominantOnlyButton } from './DominantOnlyButton';

/** What four keys need to stand side by side, each with its name beside its colour. */
const FOUR_ACROSS = 300;

interface Props {
  isolated: PrimaryId | null;
  onIsolate: (id: PrimaryId | null) => void;
}

/** The eight controls stand in one row, in two or in four, as there is room. */
function useKeyStyle(): ViewStyle[] {
  const room =
    (useAppWidth() - 2 * useSideMargin()) / Math.max(1, useTextScale());
  if (room >= ROOMY_CARD) {
    return [styles.key, styles.stacked];
  }
  const share = room >= FOUR_ACROSS ? styles.quarter : styles.half;
  return [styles.key, styles.inline, share];
}

/** The seven colours, each a toggle that shows its primary alone, and the button for one colour a day. */
export const Legend = memo(({ isolated, onIsolate }: Props): ReactNode => {
  const { colors } = useTheme();
  const keyStyle = useKeyStyle();
  const chosen = {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.text}`,
  };

  return (
    <View role="group" aria-label="Colours on the grid" style={styles.legend}>
      {PRIMARIES.map(({ id, name }) => {
        const selected = id === isolated;
        return (
          <Touchable
            key={id}
            aria-label={name}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            accessibilityHint="Shows only this feeling, and counts its days"
            onPress={() => onIsolate(selected ? null : id)}
            style={[keyStyle, selected && chosen]}
          >
            <PrimaryBadge id={id} isFaded={!!isolated && !selected} />
            <Text variant="caption">{name}</Text>
          </Touchable>
        );
      })}
      <DominantOnlyButton style={keyStyle} />
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: 6 },
  key: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    borderRadius: radius.control,
  },
  stacked: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
  },
  inline: { flexDirection: 'row', gap: 3 },
  quarter: { width: '24.5%', start: space.sm },
  half: { width: '50%', gap: space.sm, paddingStart: space.md },
});
