import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver say the text whenever it changes, since iOS ignores `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  const last = useRef(text);
  useEffect(() => {
    if (text && text !== last.current && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
    last.current = text;
  }, [text]);
}
