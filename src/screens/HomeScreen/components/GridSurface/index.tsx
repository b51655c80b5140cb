import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  PointerType,
  useCompetingGestures,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { Point } from '@/utils/grid/yearGrid';
import { HOLD_MS, SLOP, type GridPoint, type GridSurfaceProps } from './types';

const HOLD: PanGestureConfig = {
  testID: 'grid-hold',
  activateAfterLongPress: HOLD_MS,
};
const SIDEWAYS: PanGestureConfig = {
  activeOffsetX: [-SLOP, SLOP],
  failOffsetY: [-SLOP, SLOP],
};
const TAP: TapGestureConfig = { testID: 'grid-tap', maxDistance: SLOP };

/** The callbacks set React state, so they are not worklets. */
function onJsThread<Config, Callbacks>(
  config: Config,
  callbacks: Callbacks,
): Config & Callbacks {
  return { ...config, ...callbacks, disableReanimated: true };
}

interface GestureEvent extends Point {
  absoluteY: number;
  pointerType: PointerType;
}

function pointOf({ x, y, absoluteY, pointerType }: GestureEvent): GridPoint {
  const byFinger = pointerType === PointerType.TOUCH;
  return { x, y, gridTop: absoluteY - y, byFinger };
}

/** Covers the grid, and follows a finger or a mouse over it. */
export function GridSurface({
  onPoint,
  onLeave,
  onChoose,
}: GridSurfaceProps): ReactNode {
  const onSlide = (event: GestureEvent): void => onPoint(pointOf(event));
  const onLift = (event: GestureEvent & { canceled: boolean }): void => {
    onLeave();
    if (!event.canceled) {
      onChoose(pointOf(event));
    }
  };
  const onHover = (event: GestureEvent): void => {
    if (event.pointerType !== PointerType.TOUCH) {
      onSlide(event);
    }
  };

  const sliding = {
    onActivate: onSlide,
    onUpdate: onSlide,
    onDeactivate: onLift,
  };
  const hovering = {
    onActivate: onHover,
    onUpdate: onHover,
    onDeactivate: onLeave,
  };
  const gesture = useSimultaneousGestures(
    useHoverGesture(onJsThread({}, hovering)),
    useCompetingGestures(
      usePanGesture(onJsThread(HOLD, sliding)),
      usePanGesture(onJsThread(SIDEWAYS, sliding)),
      useTapGesture(onJsThread(TAP, { onDeactivate: onLift })),
    ),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
