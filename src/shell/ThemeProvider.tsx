import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettings } from '@/hooks/useSettings';
import { applyToSystem } from '@/theme/applyToSystem';
import { paperThemeOf } from '@/theme/paperTheme';
import { darkTheme, lightTheme } from '@/theme/themes';
import { ThemeContext } from '@/contexts/ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useSettings().theme;
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

  useEffect(() => applyToSystem(choice, theme), [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
