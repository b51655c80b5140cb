import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@/components/Screen';

/** The header, the field, the filters and the count, with two entries under them. */
const LEAST_HEIGHT = 500;

/** In a short window the controls would leave the list no room, so they scroll away. */
export function SearchFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <Screen>
      <ScrollView
        bounces={false}
        scrollsToTop={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, minHeight: LEAST_HEIGHT },
});
