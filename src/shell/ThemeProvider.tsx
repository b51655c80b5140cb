import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useSettingValue } from '@/hooks/useSettings';
import { applyToSystem } from '@/theme/applyToSystem';
import { darkTheme, lightTheme } from '@/theme/themes';
import { ThemeContext } from '@/contexts/ThemeContext';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const choice = useSettingValue('theme');
  const system = useColorScheme();
  const theme =
    (choice === 'system' ? system : choice) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => applyToSystem(choice, theme), [choice, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
