import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { lookOf, radius, size, space } from '@/theme';
import type { PrimaryId } from '@/types/emotion';
import { PRIMARIES } from '@/utils/emotions';

interface Props {
  onPress: (id: PrimaryId) => void;
}

/** Short cuts to each primary's part of the tree. */
export function PrimaryIndex({ onPress }: Props): ReactNode {
  return (
    <View style={styles.index}>
      {PRIMARIES.map(({ id, name }) => {
        const { color, onColor, icon } = lookOf(id);
        return (
          <Touchable
            key={id}
            aria-label={`Go to ${name}`}
            onPress={() => onPress(id)}
            style={styles.target}
          >
            <View style={[styles.circle, { backgroundColor: color }]}>
              <Icon name={icon} color={onColor} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  index: {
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
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
