import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Goes with `aria-live`: iOS has no live regions, so it is told of each new text. */
export function useSpokenOnIos(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
