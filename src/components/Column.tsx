import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { size } from '@/theme';

/** The whole of a phone's screen, and one centred column of a wide window. */
export function Column({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const edge = `0 0 0 1px ${colors.border}`;
  return (
    <View style={[styles.surround, { backgroundColor: colors.surround }]}>
      <View
        role="main"
        style={[
          styles.column,
          { backgroundColor: colors.background, boxShadow: edge },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surround: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
});
