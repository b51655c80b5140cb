import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { IconProps } from './iconProps';

/** Decoration: screen readers pass over it. */
export function Icon({
  name,
  size = 20,
  tone = 'text',
  color,
  style,
}: IconProps): ReactNode {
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
