import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Mark } from '@/components/Mark';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { size, space } from '@/theme';

const TITLE = 'Log your first feeling';
const HELP = 'Tap + to name it. Your journal lives on this device.';

export function FirstRun({ isCompact }: { isCompact: boolean }): ReactNode {
  return isCompact ? (
    <Card style={styles.card}>
      <Mark size={size.touch} />
      <View style={styles.words}>
        <SectionLabel variant="title" tone="text">
          {TITLE}
        </SectionLabel>
        <Text variant="small" tone="textSecondary">
          {HELP}
        </Text>
      </View>
    </Card>
  ) : (
    <EmptyState title={TITLE} help={HELP} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1 },
});
