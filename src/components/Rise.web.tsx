import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Slides up into place from `from` points below, moved by the browser itself. */
export function Rise({
  from,
  ...rest
}: ViewProps & { from: number }): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  const isStill = useReducedMotion();

  useLayoutEffect(() => {
    if (!isStill) {
      view.current?.animate(
        { transform: [`translateY(${from}px)`, 'none'] },
        { duration: 160, easing: 'ease-out' },
      );
    }
  }, [from, isStill]);

  return <View {...rest} ref={view} />;
}
