import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useToneStyles } from '@/hooks/themedStyles';
import type { IconProps } from './iconProps';

/** The page loads the icons' font itself, so an icon is one character of text. */
export function Icon({
  name,
  size = 20,
  tone = 'text',
  color,
  style,
}: IconProps): ReactNode {
  const tones = useToneStyles();
  return (
    <Text
      aria-hidden
      style={[
        styles.icon,
        color ? { color } : tones[tone],
        style,
        { fontSize: size },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', userSelect: 'none' },
});
