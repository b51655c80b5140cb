import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyframesProps } from './types';

/** A view that plays its frames once, when it appears. The browser moves it, with no redrawing. */
export function Keyframes({
  property,
  frames,
  duration,
  onEnd,
  ...rest
}: KeyframesProps): ReactNode {
  const view = useRef<View & HTMLElement>(null);
  const play = useEffectEvent(() => {
    const unit = property === 'scale' ? '' : 'px';
    const keyframes = frames.map(([offset, value]) => ({
      offset,
      transform: `${property}(${value}${unit})`,
    }));
    view.current
      ?.animate(keyframes, { duration, fill: 'both' })
      .addEventListener('finish', () => onEnd?.());
  });

  useLayoutEffect(() => play(), []);

  return <View {...rest} ref={view} />;
}
