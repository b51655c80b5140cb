import type { ThemeChoice } from '@/types/settings';

export function applyToSystem(choice: ThemeChoice): void {
  document.documentElement.style.colorScheme =
    choice === 'system' ? '' : choice;
}
