import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { size } from '@/theme';
import type { TabParams } from '@/types/navigation';
import { later } from './later';
import { tabBackBehavior } from './options';
import { screenLayout } from './screenLayout';
import { TabButton, type TabLook } from './TabButton';
import { HomeStack, SearchStack, SettingsStack } from './TabStacks';

const Tab = createBottomTabNavigator<TabParams>();

const InsightsScreen = later('InsightsScreen');

function tab(look: TabLook): BottomTabNavigationOptions {
  return { tabBarButton: bar => <TabButton {...bar} {...look} /> };
}

const HOME = tab({
  label: 'Home',
  icon: 'view-grid-outline',
  activeIcon: 'view-grid',
});
const SEARCH = tab({
  label: 'Search',
  icon: 'text-box-search-outline',
  activeIcon: 'text-box-search',
});
const INSIGHTS = tab({
  label: 'Insights',
  icon: 'chart-box-outline',
  activeIcon: 'chart-box',
});
const SETTINGS = tab({
  label: 'Settings',
  icon: 'cog-outline',
  activeIcon: 'cog',
});

export function Tabs(): ReactNode {
  const { shadows } = useTheme();
  const height = size.tabBar + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      backBehavior={tabBackBehavior}
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarStyle: {
          height,
          borderTopWidth: 0,
          elevation: 0,
          boxShadow: shadows.tabBar,
        },
      }}
    >
      <Tab.Screen name="HomeTab" component={HomeStack} options={HOME} />
      <Tab.Screen name="SearchTab" component={SearchStack} options={SEARCH} />
      <Tab.Screen
        name="Insights"
        component={InsightsScreen}
        options={INSIGHTS}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={SETTINGS}
      />
    </Tab.Navigator>
  );
}
