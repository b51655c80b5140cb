import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AboutScreen } from '@/screens/AboutScreen';
import { DayScreen } from '@/screens/DayScreen';
import { DiagnosticsScreen } from '@/screens/DiagnosticsScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { MonthScreen } from '@/screens/MonthScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TagsScreen } from '@/screens/TagsScreen';
import type { AllParams } from '@/types/navigation';
import { stackOptions } from './options';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<AllParams>();

export function HomeStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
      <Stack.Screen name="Year" component={HomeScreen} />
      <Stack.Screen name="Month" component={MonthScreen} />
      <Stack.Screen name="Day" component={DayScreen} />
    </Stack.Navigator>
  );
}

export function SearchStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Day" component={DayScreen} />
    </Stack.Navigator>
  );
}

export function SettingsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
