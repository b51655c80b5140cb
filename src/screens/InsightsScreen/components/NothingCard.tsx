import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import type { ShownPeriod } from '../hooks/usePeriod';

interface Props {
  title?: string;
  /** What the section needs before it can show anything. */
  help: string;
  /** Adds a button to a longer period, if one holds more of the journal. */
  period?: ShownPeriod;
}

/** Stands in for a section that has nothing to show. */
export function NothingCard({ title, help, period }: Props): ReactNode {
  const longer = period?.longer;
  return (
    <Card style={styles.card}>
      {title && <Text variant="title">{title}</Text>}
      <Text tone="textSecondary">{help}</Text>
      {longer && (
        <Button
          kind="outline"
          label={
            longer.kind === 'year' ? 'Look at the year' : 'Look at all time'
          }
          onPress={() => period.show(longer)}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  button: { marginTop: space.sm },
});
