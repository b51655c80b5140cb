import { AccessibilityInfo, type View } from 'react-native';

/** Puts a screen reader's cursor on a control. */
export function moveFocus(control: View): void {
  AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}

/** On a phone, nothing else gives a button the focus. */
export function isFromKeyboard(_focus: { target: unknown }): boolean {
  return true;
}
