import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/theme';

interface Props {
  title: string;
  detail: string;
}

/** A name and a detail, with chips at the right, or below when there is no room. */
export function ChoiceRow({
  title,
  detail,
  children,
}: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="strong" numberOfLines={4} style={styles.title}>
        {title}{' '}
        <Text variant="small" tone="textSecondary">
          {detail}
        </Text>
      </Text>
      <View style={[styles.row, styles.chips]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  chips: { flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: 'left' },
});
