import { useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { HOLD_MS, SLOP, type GridPoint, type GridSurfaceProps } from './types';

function pointOf(
  surface: HTMLElement,
  { clientX, clientY }: MouseEvent | Touch,
  byFinger: boolean,
): GridPoint {
  const { left, top } = surface.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top, gridTop: top, byFinger };
}

/**
 * A tap arrives here too, as a click. Were nothing listening for one, the browser
 * would hand a tap near the edge to the nearest button: a month's label.
 */
function followMouse(
  surface: HTMLElement,
  { onPoint, onLeave, onChoose }: GridSurfaceProps,
  signal: AbortSignal,
): void {
  const options = { signal, passive: true };
  const onMove = (event: PointerEvent): void => {
    if (event.pointerType !== 'touch') {
      onPoint(pointOf(surface, event, false));
    }
  };
  const onClick = (event: MouseEvent): void =>
    onChoose(pointOf(surface, event, false));

  surface.addEventListener('pointermove', onMove, options);
  surface.addEventListener('click', onClick, options);
  surface.addEventListener('pointerleave', onLeave, options);
  surface.addEventListener('wheel', onLeave, options);
}

function followFinger(
  surface: HTMLElement,
  { onPoint, onChoose }: GridSurfaceProps,
  signal: AbortSignal,
): void {
  let restingAt: GridPoint | null = null;
  let isSliding = false;
  let hold: ReturnType<typeof setTimeout> | undefined;

  const fingerOf = (event: TouchEvent): GridPoint =>
    pointOf(surface, event.changedTouches[0] as Touch, true);

  function reset(): void {
    clearTimeout(hold);
    restingAt = null;
    isSliding = false;
  }

  function slideTo(finger: GridPoint): void {
    reset();
    isSliding = true;
    onPoint(finger);
  }

  function onStart(event: TouchEvent): void {
    reset();
    if (event.touches.length === 1) {
      const finger = (restingAt = fingerOf(event));
      hold = setTimeout(() => slideTo(finger), HOLD_MS);
    }
  }

  function onMove(event: TouchEvent): void {
    const finger = fingerOf(event);
    const { x, y } = restingAt ?? finger;
    // An event that cannot be cancelled is part of a scroll.
    if (!event.cancelable || Math.abs(finger.y - y) > SLOP) {
      reset();
    } else if (isSliding || Math.abs(finger.x - x) > SLOP) {
      event.preventDefault();
      slideTo(finger);
    }
  }

  function onEnd(event: TouchEvent): void {
    if (isSliding && event.cancelable) {
      // No click may follow, on whatever the day's screen has in this place.
      event.preventDefault();
      onChoose(fingerOf(event));
    }
    reset();
  }

  surface.addEventListener('touchstart', onStart, { signal, passive: true });
  surface.addEventListener('touchmove', onMove, { signal, passive: false });
  surface.addEventListener('touchend', onEnd, { signal });
  surface.addEventListener('pointercancel', reset, { signal });
  signal.addEventListener('abort', reset);
}

/** Follows a finger or a mouse by the browser's own events, so that Home needs no gesture library. */
export function GridSurface(props: GridSurfaceProps): ReactNode {
  const surface = useRef<View & HTMLElement>(null);
  const onPoint = useEffectEvent(props.onPoint);
  const onLeave = useEffectEvent(props.onLeave);
  const onChoose = useEffectEvent(props.onChoose);

  useLayoutEffect(() => {
    const element = surface.current as HTMLElement;
    const handlers = { onPoint, onLeave, onChoose };
    const listening = new AbortController();
    followMouse(element, handlers, listening.signal);
    followFinger(element, handlers, listening.signal);
    return () => listening.abort();
  }, []);

  return <View ref={surface} style={styles.surface} />;
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    cursor: 'pointer',
    touchAction: 'pan-y pinch-zoom',
    userSelect: 'none',
  } as ViewStyle,
});
