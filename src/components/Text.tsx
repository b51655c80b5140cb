import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { typography, type Palette, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof Palette;
  centered?: boolean;
}

const CENTERED = { textAlign: 'center' } as const;

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        typography[variant],
        { color: colors[tone] },
        centered && CENTERED,
        style,
      ]}
    />
  );
}
