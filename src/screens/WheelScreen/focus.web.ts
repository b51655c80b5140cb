import type { View } from 'react-native';

/** In a browser, a screen reader follows the keyboard's focus. */
export function moveFocus(control: View): void {
  control.focus();
}

export function isFromKeyboard(focus: { target: unknown }): boolean {
  return (focus.target as Element).matches(':focus-visible');
}
