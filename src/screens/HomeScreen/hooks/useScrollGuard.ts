import type { Ref } from 'react';
import type { View } from 'react-native';

/** On a phone, an active gesture already keeps its touches from the scroll view. */
export const useScrollGuard: (
  isSliding: boolean,
  onWheel: () => void,
) => Ref<View> = () => null;
