import { lazy, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Mark } from '@/components/Mark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLazySheet } from '@/hooks/useLazySheet';
import { radius, size, space } from '@/theme';

const BringJournalSheet = lazy(() => import('../components/BringJournalSheet'));

/** What an empty journal offers: the wheel, and a way to bring entries from elsewhere. */
export function FirstRun({ isCompact }: { isCompact?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [sheet, openSheet] = useLazySheet(BringJournalSheet, {});
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <Touchable
        aria-label="Log your first feeling"
        onPress={() => navigation.navigate('Wheel')}
        style={[styles.wheel, isCompact && styles.inRow]}
      >
        <Mark size={isCompact ? size.touch : 96} />
        <Text variant="h4" centered style={styles.title}>
          Log your first feeling
        </Text>
      </Touchable>
      {!isCompact && (
        <Text tone="textSecondary" centered>
          Your journal lives on this device.
        </Text>
      )}
      <Button kind="text" label="Bring my journal" onPress={openSheet} />
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  compactCard: { padding: 0, paddingTop: space.xs },
  wheel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xs,
    borderRadius: radius.control,
  },
  inRow: { flexDirection: 'row', paddingHorizontal: space.md },
  title: { flexShrink: 1 },
});
