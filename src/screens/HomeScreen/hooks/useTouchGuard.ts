import type { Ref } from 'react';
import type { View } from 'react-native';

/** On a phone, an active gesture already keeps its touches from the scroll view. */
export function useTouchGuard(_isSliding: boolean): Ref<View> {
  return null;
}
