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
