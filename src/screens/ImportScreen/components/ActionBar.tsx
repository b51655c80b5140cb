import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/theme';

/** The screen's main button. While something is `missing`, it says so and cannot be pressed. */
export function ActionBar({
  missing,
  ...button
}: ButtonProps & { missing?: string | null }): ReactNode {
  return (
    <View style={styles.bar}>
      {missing ? (
        <Text variant="small" tone="textSecondary" centered aria-live="polite">
          {missing}
        </Text>
      ) : null}
      <Button {...button} disabled={!!missing} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
});
