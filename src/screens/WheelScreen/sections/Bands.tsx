import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { lookOf, radius, size, space } from '@/theme';
import { OptionButton } from '../components/OptionButton';
import { PrimaryLabel } from '../components/PrimaryLabel';
import type { Wheel } from '../hooks/useWheel';

/** The choices as a list in the wheel's colours, for text that is too large for a ring. */
export function Bands({ wheel }: { wheel: Wheel }): ReactNode {
  return wheel.options.map(option => {
    const { color, onColor, pale, onPale } = lookOf(option.id);
    const isLeaf = option.level === 3;
    return (
      <OptionButton
        key={option.id}
        wheel={wheel}
        option={option}
        style={[
          styles.band,
          isLeaf && styles.leaf,
          { backgroundColor: isLeaf ? pale : color },
        ]}
      >
        {option.level === 1 ? (
          <PrimaryLabel primary={option} />
        ) : (
          <Text
            variant={isLeaf ? 'strong' : 'title'}
            style={{ color: isLeaf ? onPale : onColor }}
          >
            {option.name}
          </Text>
        )}
      </OptionButton>
    );
  });
}

const styles = StyleSheet.create({
  band: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  // Sits under its secondary, and closer to it than to the next.
  leaf: { marginStart: space.lg, marginTop: -space.sm },
});
