import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '@/hooks/themedStyles';
import { radius, space } from '@/theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export function TouchableCard({ style, ...rest }: TouchableProps): ReactNode {
  return <Touchable {...rest} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles(({ colors, shadows }) => ({
  card: {
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
