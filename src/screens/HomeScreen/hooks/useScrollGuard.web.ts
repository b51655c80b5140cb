import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/**
 * Keeps the browser from scrolling under a sliding finger, and from following a
 * tap with a click on whatever the tap has just opened. A mouse's wheel may
 * scroll, and is reported.
 */
export function useScrollGuard(
  isSliding: boolean,
  onWheel: () => void,
): Ref<View> {
  const ref = useRef<View>(null);
  const guard = useEffectEvent((event: Event) => {
    if (event.type === 'wheel') {
      onWheel();
    } else if (event.cancelable && (isSliding || event.type === 'touchend')) {
      event.preventDefault();
    }
  });

  useEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    const listening = new AbortController();
    for (const type of ['touchmove', 'touchend', 'wheel']) {
      element.addEventListener(type, event => guard(event), {
        passive: type === 'wheel',
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);

  return ref;
}
