import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/theme';
import type { PrimaryId } from '@/types/emotion';
import { PRIMARIES } from '@/utils/emotions/catalogue';

interface Props {
  onPress: (id: PrimaryId) => void;
}

/** Short cuts to each primary's part of the tree. */
export function PrimaryShortcuts({ onPress }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {PRIMARIES.map(({ id, name }) => (
        <Touchable
          key={id}
          aria-label={`Go to ${name}`}
          onPress={() => onPress(id)}
          style={styles.target}
        >
          <PrimaryBadge
            id={id}
            diameter={size.touch - 2 * space.xs}
            iconSize={20}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingBottom: space.sm,
  },
  target: {
    width: size.touch,
    height: size.touch,
    padding: space.xs,
    borderRadius: radius.pill,
  },
});
