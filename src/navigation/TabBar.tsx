import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrowKeyProps } from '@/components/arrowKeys';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsKeyboardShown } from '@/hooks/useIsKeyboardShown';
import { size } from '@/theme';
import { NewEntryButton } from './NewEntryButton';
import { TabButton } from './TabButton';

/** The four tabs, with "+" between the second and the third. It hides while the keyboard is up. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors, shadows } = useTheme();
  const look = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.card,
    boxShadow: shadows.tabBar,
  };
  return (
    <View style={[look, useIsKeyboardShown() && styles.hidden]}>
      {/* A list of tabs may hold nothing else, so the button lies over a gap in it. */}
      <NewEntryButton />
      <View role="tablist" {...arrowKeyProps('tab')} style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            navigation={navigation}
            name={name}
            routeKey={key}
            isActive={index === state.index}
            hasGap={index === 1}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  tabs: { height: size.tabBar, flexDirection: 'row' },
});
