import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type Ref } from 'react';
import type { Text } from 'react-native';

/** Whether the focus is nowhere, on the tab bar, or on a screen that is now covered. */
function isFocusLeftBehind(): boolean {
  const focused = document.activeElement ?? document.body;
  return (
    focused.matches('body, [role=tab], [aria-hidden=true] *') ||
    !focused.checkVisibility({ checkVisibilityCSS: true })
  );
}

/**
 * A ref for a screen's title, which takes the focus when the screen comes to the
 * front, unless one of the screen's own controls has taken it.
 */
export function useTitleFocus(): Ref<Text> {
  const title = useRef<Text & HTMLElement>(null);
  // The lock and storage screens stand outside the navigator.
  const screen = useContext(NavigationContext);

  useEffect(() => {
    let frame = 0;
    const takeFocus = (): void => {
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => {
        const isInFront = screen?.isFocused() ?? true;
        if (title.current && isInFront && isFocusLeftBehind()) {
          title.current.tabIndex = -1;
          title.current.focus({ preventScroll: true });
        }
      });
    };
    // A page that has just loaded is read from its top anyway.
    if (navigator.userActivation.hasBeenActive) {
      takeFocus();
    }
    const unsubscribe = screen?.addListener('focus', takeFocus);
    return () => {
      cancelAnimationFrame(frame);
      unsubscribe?.();
    };
  }, [screen]);

  return title;
}
