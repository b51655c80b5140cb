import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fonts, radius, type IconName } from '@/theme';
import type { TabParams } from '@/types/navigation';

interface TabLook {
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

const LOOKS: Record<keyof TabParams, TabLook> = {
  HomeTab: {
    label: 'Home',
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
  SearchTab: {
    label: 'Search',
    icon: 'text-box-search-outline',
    activeIcon: 'text-box-search',
  },
  Insights: {
    label: 'Insights',
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
  },
  SettingsTab: { label: 'Settings', icon: 'cog-outline', activeIcon: 'cog' },
};

interface Props extends Pick<BottomTabBarProps, 'navigation'> {
  name: string;
  routeKey: string;
  isActive: boolean;
  /** Leaves a tab's width free after it. */
  hasGap: boolean;
}

export const TabButton = memo(
  ({ navigation, name, routeKey, isActive, hasGap }: Props): ReactNode => {
    const { label, icon, activeIcon } = LOOKS[name as keyof TabParams];
    const tone = isActive ? 'accent' : 'textSecondary';

    function open(): void {
      // On the active tab, this event takes its stack and its list back to the top.
      navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      if (!isActive) {
        navigation.dispatch(CommonActions.navigate(name));
      }
    }

    return (
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={open}
        style={[styles.tab, hasGap && styles.gap]}
      >
        <Icon name={isActive ? activeIcon : icon} size={26} tone={tone} />
        {/* As in the system's own tab bars, the label keeps its size. */}
        <Text tone={tone} allowFontScaling={false} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  tab: {
    width: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  gap: { marginEnd: '20%' },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
});
