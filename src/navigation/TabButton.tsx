import type { BottomTabBarButtonProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fonts, radius, type IconName } from '@/theme';

export interface TabLook {
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export function TabButton({
  label,
  icon,
  activeIcon,
  ...bar
}: TabLook & BottomTabBarButtonProps): ReactNode {
  const active = !!bar['aria-selected'];
  const tone = active ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={bar.onPress as () => void}
      style={styles.tab}
    >
      <Icon name={active ? activeIcon : icon} size={26} tone={tone} />
      {/* As in the system's own tab bars, the label keeps its size. */}
      <Text tone={tone} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
});
