import type { ThemeChoice } from '@/types/settings';
import type { Theme } from './themes';

export function applyToSystem(choice: ThemeChoice, { colors }: Theme): void {
  document
    .querySelector('meta[name=theme-color]')
    ?.setAttribute('content', colors.header);
  document.documentElement.style.colorScheme =
    choice === 'system' ? '' : choice;
}
