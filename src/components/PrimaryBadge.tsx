import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lookOf, radius } from '@/theme';
import type { PrimaryId } from '@/types/emotion';
import { Icon } from './Icon';

/** A primary's icon on its colour. */
export function PrimaryBadge({ id }: { id: PrimaryId }): ReactNode {
  const { color, onColor, icon } = lookOf(id);
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Icon name={icon} size={14} color={onColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
