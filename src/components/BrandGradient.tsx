import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';

/** Fills its parent, which clips it to shape. */
export function BrandGradient({
  underText = false,
}: {
  underText?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
            <Stop
              offset="0"
              stopColor={underText ? colors.brandTextFrom : colors.brandFrom}
            />
            <Stop offset="1" stopColor={colors.brandTo} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
