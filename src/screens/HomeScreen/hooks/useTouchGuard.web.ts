import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/**
 * Keeps the browser from scrolling under a sliding finger, and from following a
 * tap with a click on whatever the tap has just opened.
 */
export function useTouchGuard(isSliding: boolean): Ref<View> {
  const ref = useRef<View>(null);
  const guard = useEffectEvent((event: TouchEvent) => {
    if (event.cancelable && (isSliding || event.type === 'touchend')) {
      event.preventDefault();
    }
  });

  useEffect(() => {
    const element = ref.current as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { passive: false, signal: listening.signal };
    element.addEventListener('touchmove', event => guard(event), options);
    element.addEventListener('touchend', event => guard(event), options);
    return () => listening.abort();
  }, []);

  return ref;
}
