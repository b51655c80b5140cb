import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(): ViewStyle[] {
  const { colors, shadows } = useTheme();
  return [
    styles.card,
    { backgroundColor: colors.card, boxShadow: shadows.card },
  ];
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useCardStyle(), style]} />;
}

export function TouchableCard({ style, ...rest }: TouchableProps): ReactNode {
  return <Touchable {...rest} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.card, borderRadius: radius.card },
});
