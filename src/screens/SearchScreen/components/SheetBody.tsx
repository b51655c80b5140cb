import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/theme';

interface Props {
  hint: string;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** The scrolling inside of a sheet, under a line that says what it does. */
export function SheetBody({ hint, children, ref }: Props): ReactNode {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      <Text variant="small" tone="textSecondary">
        {hint}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, padding: space.lg, paddingTop: 0 },
});
