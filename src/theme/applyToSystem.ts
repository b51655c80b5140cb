import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/types/settings';
import type { Theme } from './themes';

/** Makes what the system draws (keyboards, pickers, scroll bars) match the chosen theme. */
export function applyToSystem(choice: ThemeChoice, _theme: Theme): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
