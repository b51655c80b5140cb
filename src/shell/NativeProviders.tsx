import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { KeyboardProvider } from '@/components/keyboard';
import { useTheme } from '@/contexts/ThemeContext';
import { paperThemeOf } from '@/theme/paperTheme';

/** What a phone's gestures, keyboard and switches need around the app. */
export function NativeProviders({ children }: PropsWithChildren): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
