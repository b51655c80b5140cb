import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** A hairline between two rows. */
export function Divider(): ReactNode {
  const backgroundColor = useTheme().colors.border;
  return <View style={[styles.line, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
