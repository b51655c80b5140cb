import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
/** How far, in points, a finger drifts between the halves of a double tap. */
const SAME_SPOT = 20;

interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

interface DoubleTapGuard {
  /** For `onStartShouldSetResponderCapture` around the choices. It leaves the touch to them. */
  noteTouch(event: GestureResponderEvent): false;
  /** Whether a choice counts: not if it is the second half of a double tap. A key's or a screen reader's always does. */
  allowsChoice(): boolean;
}

/** A level appears under the finger at once, where a double tap would choose again unseen. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const pending = useRef<Touch>(null);
  const lastChosen = useRef<Touch>(null);
  return {
    noteTouch({ nativeEvent: { pageX, pageY, timestamp } }) {
      pending.current = { pageX, pageY, timestamp };
      return false;
    },
    allowsChoice() {
      const [first, second] = [lastChosen.current, pending.current];
      pending.current = null;
      if (
        first &&
        second &&
        second.timestamp - first.timestamp < DOUBLE_TAP_MS &&
        Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
          SAME_SPOT
      ) {
        return false;
      }
      lastChosen.current = second;
      return true;
    },
  };
}
