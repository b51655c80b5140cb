import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';
import { useSetting } from '@/hooks/useSetting';
import { radius, space } from '@/theme';

/** Switches every day between its split cell and its dominant colour alone. */
export function DominantOnlyButton({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  const toast = useToast();
  const [isSplit, setSplit] = useSetting('splitCells');
  const backgroundColor = isSplit ? colors.accentSoft : colors.accent;
  return (
    <Touchable
      aria-label="Dominant colours only"
      aria-pressed={!isSplit}
      accessibilityState={{ selected: !isSplit }}
      onPress={() => {
        setSplit(!isSplit);
        // The button has no words of its own.
        toast({
          text: isSplit
            ? 'One colour for each day'
            : 'Every colour of each day',
        });
      }}
      style={style}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        <Icon
          name={isSplit ? 'view-column-outline' : 'square-rounded'}
          size={18}
          tone={isSplit ? 'accent' : 'onAccent'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { padding: space.sm - 1, borderRadius: radius.pill },
});
