import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Swells into place at each level, moved by the browser itself. */
export function Swell({
  level,
  ...rest
}: ViewProps & { level: number }): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  const duration = useReducedMotion() ? 0 : 140;

  useLayoutEffect(() => {
    view.current?.animate(
      { scale: [0.94, 1] },
      { duration, easing: 'ease-out' },
    );
  }, [duration, level]);

  return <View {...rest} ref={view} />;
}
