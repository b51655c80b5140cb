import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { space } from '@/theme';

interface Props {
  title: string;
  help: string;
  /** The main one first. */
  buttons?: ButtonProps[];
  testID?: string;
  children?: ReactNode;
}

/** The frame of what Home says about keeping a copy of the journal. */
export function BackupCard({
  title,
  help,
  buttons,
  testID,
  children,
}: Props): ReactNode {
  return (
    <Card testID={testID} style={styles.card}>
      <SectionLabel variant="title" tone="text">
        {title}
      </SectionLabel>
      <Text tone="textSecondary">{help}</Text>
      {children}
      {buttons && (
        <View style={styles.buttons}>
          {buttons.map((button, rank) => (
            <Button
              key={rank}
              kind={rank === 0 ? 'outline' : 'text'}
              style={styles.button}
              {...button}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xs,
  },
  button: { flexGrow: 1, flexShrink: 1 },
});
