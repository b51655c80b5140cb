import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { size, space } from '@/theme';

interface Props {
  label: string;
  startsOpen: boolean;
}

/** A line that opens a card of details. */
export function Details({
  label,
  startsOpen,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.line}
      >
        <Text tone="accent" style={styles.label}>
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Touchable>
      {isOpen && <Card style={styles.card}>{children}</Card>}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginVertical: -space.xs,
  },
  label: { flexShrink: 1 },
  card: { gap: space.sm },
});
