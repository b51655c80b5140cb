import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { radius } from '@/theme';

/** Drawn by hand, since a browser's `Switch` holds an input, which cannot sit inside another control. */
export function SwitchFace({
  value,
  disabled,
}: {
  value: boolean;
  disabled?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: value ? colors.accent : colors.outline },
        value && styles.on,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onBrand }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  disabled: { opacity: 0.35 },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
