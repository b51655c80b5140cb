import { useEffect, useEffectEvent } from 'react';

/** Has the browser ask before it closes or reloads the page, if `shouldWarn` says so. */
export function useUnloadWarning(shouldWarn: () => boolean): void {
  const warn = useEffectEvent((event: BeforeUnloadEvent) => {
    if (shouldWarn()) {
      event.preventDefault();
    }
  });

  useEffect(() => {
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, []);
}

/** The form goes at once, so the second half of a double tap on Save would press a tab. */
export function ignoreSecondTap(): void {
  window.addEventListener(
    'click',
    event => event.detail > 1 && event.stopPropagation(),
    { capture: true, once: true },
  );
}
