import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Column } from '@/components/Column';
import { KeyboardProvider } from '@/components/keyboard';
import { QueryProvider } from '@/contexts/QueryProvider';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeProvider';
import { ToastProvider } from '@/contexts/ToastContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { Gate } from '@/navigation/Gate';
import type { Services } from '@/services/createServices';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <Column>
                  <CrashBoundary>
                    <Gate>
                      <ToastProvider>
                        <AppNavigator />
                      </ToastProvider>
                    </Gate>
                  </CrashBoundary>
                </Column>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryProvider>
    </ServicesContext>
  );
}
