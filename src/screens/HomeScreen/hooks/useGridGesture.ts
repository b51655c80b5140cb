import { Platform } from 'react-native';
import {
  PointerType,
  useCompetingGestures,
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { Point } from '@/utils/grid/yearGrid';

const SLOP = 10;

const HOLD: PanGestureConfig = {
  testID: 'grid-hold',
  activateAfterLongPress: 220,
};
const SIDEWAYS: PanGestureConfig = {
  activeOffsetX: [-SLOP, SLOP],
  failOffsetY: [-SLOP, SLOP],
};

/** A browser itself cancels a touch that scrolls, so a mouse may drag as far and as long as it likes. */
const TAP: TapGestureConfig = {
  testID: 'grid-tap',
  ...(Platform.OS === 'web' ? { maxDuration: 60_000 } : { maxDistance: SLOP }),
};

/** The callbacks set React state, so they are not worklets. */
function onJsThread<Config, Callbacks>(
  config: Config,
  callbacks: Callbacks,
): Config & Callbacks {
  return { ...config, ...callbacks, disableReanimated: true };
}

/** A place on the grid, with its distance from the top of the window. */
export interface Touch extends Point {
  absoluteY: number;
  pointerType: PointerType;
}

interface Handlers {
  onPoint(touch: Touch): void;
  onLeave(): void;
  onChoose(touch: Touch): void;
}

/**
 * A finger slides over the days after a short hold, or at once if it sets off
 * sideways. One that sets off up or down is left to scroll the screen.
 */
export function useGridGesture({
  onPoint,
  onLeave,
  onChoose,
}: Handlers): ComposedGesture {
  const onLift = (touch: Touch & { canceled: boolean }): void => {
    onLeave();
    if (!touch.canceled) {
      onChoose(touch);
    }
  };
  const onHover = (touch: Touch): void => {
    if (touch.pointerType !== PointerType.TOUCH) {
      onPoint(touch);
    }
  };

  const sliding = {
    onActivate: onPoint,
    onUpdate: onPoint,
    onDeactivate: onLift,
  };
  const hovering = {
    onActivate: onHover,
    onUpdate: onHover,
    onDeactivate: onLeave,
  };

  return useSimultaneousGestures(
    useHoverGesture(onJsThread({}, hovering)),
    useCompetingGestures(
      usePanGesture(onJsThread(HOLD, sliding)),
      usePanGesture(onJsThread(SIDEWAYS, sliding)),
      useTapGesture(onJsThread(TAP, { onDeactivate: onLift })),
    ),
  );
}
