import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParams } from '@/types/navigation';
import { later } from './later';
import { tabBackBehavior } from './options';
import { usePreloading } from './preloading';
import { preloadableLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { HomeStack, SearchStack, SettingsStack } from './TabStacks';

const Tab = createBottomTabNavigator<TabParams>();

const InsightsScreen = later('InsightsScreen');

const renderTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export function Tabs(): ReactNode {
  const preloaded = { lazy: !usePreloading() };
  return (
    <Tab.Navigator
      backBehavior={tabBackBehavior}
      screenLayout={preloadableLayout}
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="HomeTab" component={HomeStack} />
      <Tab.Screen
        name="SearchTab"
        component={SearchStack}
        options={preloaded}
      />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsStack}
        options={preloaded}
      />
    </Tab.Navigator>
  );
}
