import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { HomeScreen } from '@/screens/HomeScreen';
import type { AllParams } from '@/types/navigation';
import { later } from './later';
import { stackOptions } from './options';
import { screenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<AllParams>();

const AboutScreen = later('AboutScreen');
const DayScreen = later('DayScreen');
const DiagnosticsScreen = later('DiagnosticsScreen');
const MonthScreen = later('MonthScreen');
const OnThisDayScreen = later('OnThisDayScreen');
const RemindersScreen = later('RemindersScreen');
const SearchScreen = later('SearchScreen');
const SettingsScreen = later('SettingsScreen');
const SupportScreen = later('SupportScreen');
const TagsScreen = later('TagsScreen');

export function HomeStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
      <Stack.Screen name="Year" component={HomeScreen} />
      <Stack.Screen name="OnThisDay" component={OnThisDayScreen} />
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
      <Stack.Screen name="Reminders" component={RemindersScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
