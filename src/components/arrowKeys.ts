/** Props for a group whose radios or tabs take the arrow keys. A phone moves the focus by itself. */
export function arrowKeyProps(_role: 'radio' | 'tab'): object {
  return {};
}
