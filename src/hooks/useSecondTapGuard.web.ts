import { useLayoutEffect } from 'react';

const PRESS_EVENTS = ['mousedown', 'click'] as const;

function stopSecondTap(event: MouseEvent): void {
  const isRepeat = event.detail > 1;
  if (isRepeat) {
    event.preventDefault();
    event.stopPropagation();
  }
  // It lasts until that tap ends, or a separate one begins.
  if (event.type === (isRepeat ? 'click' : 'mousedown')) {
    PRESS_EVENTS.forEach(type =>
      window.removeEventListener(type, stopSecondTap, true),
    );
  }
}

function guard(): void {
  PRESS_EVENTS.forEach(type =>
    window.addEventListener(type, stopSecondTap, true),
  );
}

/**
 * A screen or a dialog comes and goes at once, so the second half of a double
 * tap would press whatever has taken the first one's place.
 */
export function useSecondTapGuard(isShown = true): void {
  useLayoutEffect(() => {
    if (isShown) {
      guard();
      return guard;
    }
  }, [isShown]);
}
