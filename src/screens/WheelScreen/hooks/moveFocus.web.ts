import type { View } from 'react-native';

/** In a browser, a screen reader follows the keyboard's focus. */
export function moveFocus(control: View): void {
  control.focus();
}
