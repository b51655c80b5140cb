import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lookOf, radius } from '@/theme';
import { Icon } from './Icon';

interface Props {
  /** An emotion at any level. */
  id: string;
  diameter?: number;
  iconSize?: number;
  isFaded?: boolean;
}

/** A primary's icon on its colour. */
export function PrimaryBadge({
  id,
  diameter = 22,
  iconSize = 14,
  isFaded,
}: Props): ReactNode {
  const { color, onColor, icon } = lookOf(id);
  return (
    <View
      style={[
        styles.badge,
        isFaded && styles.faded,
        { width: diameter, height: diameter, backgroundColor: color },
      ]}
    >
      <Icon name={icon} size={iconSize} color={onColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  faded: { opacity: 0.35 },
});
