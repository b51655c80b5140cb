import type { Ref } from 'react';
import type { Text } from 'react-native';

/** A phone's navigator itself moves a screen reader to a new screen. */
export function useTitleFocus(): Ref<Text> {
  return null;
}
