import { Appearance } from 'react-native';
import type { ThemeChoice } from '@/types/settings';

/** Makes what the system draws (keyboards, pickers, scroll bars) match the chosen theme. */
export function applyToSystem(choice: ThemeChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
