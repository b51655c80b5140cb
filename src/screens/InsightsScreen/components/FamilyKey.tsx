import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { PRIMARIES } from '@/utils/emotions/catalogue';

/** The name and icon of each of the seven colours, in the order that every bar has them. */
export function FamilyKey(): ReactNode {
  return (
    <View aria-hidden style={styles.key}>
      {PRIMARIES.map(({ id, name }) => (
        <View key={id} style={styles.family}>
          <PrimaryBadge id={id} />
          <Text variant="caption">{name}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: space.xs,
    marginTop: space.md,
    marginHorizontal: -space.xs,
  },
  family: { alignItems: 'center', gap: 2 },
});
