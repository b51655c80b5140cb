import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import type { AllParams } from '@/types/navigation';
import { ImportLayer } from './ImportLayer';
import { later, whenOpened } from './later';
import { linking } from './linking';
import { stackOptions } from './options';
import { preloadableLayout, screenLayout } from './screenLayout';
import { Tabs } from './Tabs';
import { useResetOnErase } from './useResetOnErase';
import { useUsageRecording } from './useUsageRecording';
import { useWheelRequests } from './useWheelRequests';

const Stack = createNativeStackNavigator<AllParams>();

const EntryScreen = later('EntryScreen');
const ImportScreen = later('ImportScreen');
const SummaryScreen = whenOpened(
  'SummaryScreen',
  () => import('@/screens/SummaryScreen'),
);
const WheelScreen = later('WheelScreen');
const YearPictureScreen = whenOpened(
  'YearPictureScreen',
  () => import('@/screens/YearPictureScreen'),
);

function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...colors, primary: colors.accent, notification: colors.error },
    }),
    [dark, colors],
  );
}

export function AppNavigator(): ReactNode {
  const usage = useUsageRecording();
  useResetOnErase(usage.ref);
  const startWheelRequests = useWheelRequests(usage.ref);
  return (
    <NavigationContainer
      {...usage}
      onReady={() => {
        usage.onReady();
        startWheelRequests();
      }}
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={stackOptions} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen
          name="Wheel"
          component={WheelScreen}
          layout={preloadableLayout}
        />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="YearPicture" component={YearPictureScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
      <ImportLayer />
    </NavigationContainer>
  );
}
