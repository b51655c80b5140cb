import type { ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Column } from '@/components/Column';
import { ServicesContext } from '@/contexts/ServicesContext';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/createServices';
import { CrashBoundary } from '@/shell/CrashBoundary';
import { Gate } from '@/shell/Gate';
import { NativeProviders } from '@/shell/NativeProviders';
import { QueryProvider } from '@/shell/QueryProvider';
import { ThemeProvider } from '@/shell/ThemeProvider';
import { ToastProvider } from '@/shell/ToastProvider';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <QueryProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <NativeProviders>
              <Column>
                <CrashBoundary>
                  <Gate>
                    <ToastProvider>
                      <AppNavigator />
                    </ToastProvider>
                  </Gate>
                </CrashBoundary>
              </Column>
            </NativeProviders>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryProvider>
    </ServicesContext>
  );
}
