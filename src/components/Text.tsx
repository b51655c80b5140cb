import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useToneStyles } from '@/hooks/themedStyles';
import { typography, type Palette, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: keyof Palette;
  centered?: boolean;
  'aria-live'?: 'polite';
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: TextProps): ReactNode {
  const tones = useToneStyles();
  return (
    <NativeText
      // Unlike a view, a phone's text does not read `aria-live` itself.
      accessibilityLiveRegion={rest['aria-live']}
      {...rest}
      style={[
        styles.text,
        variants[variant],
        tones[tone],
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  // Lets a browser break a long word in a row, as a phone does.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
