import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type IconName } from '@/theme';
import { Icon } from './Icon';
import { Mark } from './Mark';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface Props {
  /** Without one, it shows Huefelt's mark. */
  icon?: IconName;
  title: string;
  help: string;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, help, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      {icon ? <Icon name={icon} size={64} tone="accent" /> : <Mark size={64} />}
      <SectionLabel variant="h4" tone="text" centered>
        {title}
      </SectionLabel>
      <Text tone="textSecondary" centered style={styles.wide}>
        {help}
      </Text>
      {children ? (
        <View style={[styles.wide, styles.actions]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  wide: { width: '100%', maxWidth: size.dialog },
  actions: { gap: space.sm, marginTop: space.md },
});
