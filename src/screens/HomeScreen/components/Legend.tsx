import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { radius, size, space, useTextScale } from '@/theme';
import type { PrimaryId } from '@/types/emotion';
import { PRIMARIES } from '@/utils/emotions/catalogue';

/** What all seven need to stand side by side, at the usual text size. */
const ONE_ROW = 320;

interface Props {
  isolated: PrimaryId | null;
  onIsolate: (id: PrimaryId | null) => void;
}

/** The seven colours. Each is a toggle that shows its primary alone. */
export const Legend = memo(({ isolated, onIsolate }: Props): ReactNode => {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth(2 * (space.lg + space.xs));
  const isOneRow = width >= ONE_ROW * Math.max(1, useTextScale());
  const chosen = { borderColor: colors.text, backgroundColor: colors.surface };

  return (
    <View
      role="group"
      aria-label="Show one feeling on the grid"
      style={styles.legend}
      onLayout={onLayout}
    >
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
            style={[
              styles.key,
              isOneRow ? styles.stacked : styles.inline,
              selected && chosen,
            ]}
          >
            <View style={isolated && !selected && styles.faded}>
              <PrimaryBadge id={id} />
            </View>
            <Text variant="caption">{name}</Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: space.xs,
    marginTop: space.sm,
  },
  key: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  stacked: { gap: 2, paddingVertical: space.xs },
  inline: { flexDirection: 'row', gap: space.xs, paddingHorizontal: 3 },
  faded: { opacity: 0.35 },
});
