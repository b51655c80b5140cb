import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** Fills its parent, which clips it to shape. A browser needs no SVG for it. */
export function BrandGradient({
  underText = false,
}: {
  underText?: boolean;
}): ReactNode {
  const { brandFrom, brandTextFrom, brandTo } = useTheme().colors;
  const from = underText ? brandTextFrom : brandFrom;
  const backgroundImage = `linear-gradient(to bottom right, ${from}, ${brandTo})`;
  return <View style={[styles.fill, { backgroundImage } as ViewStyle]} />;
}

const styles = StyleSheet.create({ fill: { position: 'absolute', inset: 0 } });
