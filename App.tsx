import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Column } from '@/components/Column';
import { KeyboardProvider } from '@/components/keyboard';
import { ServicesContext } from '@/contexts/ServicesContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/createServices';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { Gate } from '@/shell/Gate';
import { QueryProvider } from '@/shell/QueryProvider';
import { ThemeProvider } from '@/shell/ThemeProvider';
import { ToastProvider } from '@/shell/ToastProvider';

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
