import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconName, Palette } from '@/theme';

interface Props {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** For a colour from outside the palette, such as an emotion's. */
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Decoration: screen readers pass over it. */
export function Icon({
  name,
  size = 20,
  tone = 'text',
  color,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={style}
    />
  );
}
