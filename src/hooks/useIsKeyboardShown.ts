import { useKeyboardState } from 'react-native-keyboard-controller';

export function useIsKeyboardShown(): boolean {
  return useKeyboardState(({ isVisible }) => isVisible);
}
