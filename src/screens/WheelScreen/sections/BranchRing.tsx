import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { radius, space } from '@/theme';
import type { Emotion } from '@/types/emotion';
import { PRIMARIES } from '@/utils/emotions';
import {
  arcOf,
  foldedArc,
  pointAt,
  type Arc,
  type Point,
  type RingPart,
} from '@/utils/ring';
import {
  BranchButton,
  groundOf,
  PrimaryLabel,
} from '../components/BranchButton';
import { Moment, type Occasion } from '../components/Moment';
import { RingSurface } from '../components/RingSurface';
import { Wedge } from '../components/Wedge';
import { useOpening } from '../hooks/useOpening';
import type { RingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';

/** As parts of the radius: the hole, how far out the buttons sit, and the side of one that stays inside its wedge. */
const OF_SEVEN = { hole: 0.39, reach: 0.7, button: 0.42 };
const OF_THREE = { hole: 0.33, reach: 0.68, button: 0.5 };

function squareAt({ x, y }: Point, side: number): ViewStyle {
  return { left: x - side / 2, top: y - side / 2, width: side, height: side };
}

/** Primaries swell into place. Secondaries fan out from their primary's wedge. */
function startOf(index: number, count: number, branch: Emotion | null): Arc {
  if (!branch) {
    return { middle: (index - 0.3) / count, span: 0.6 / count };
  }
  const parent = PRIMARIES.findIndex(({ id }) => id === branch.id);
  return foldedArc(index, count, arcOf(parent, PRIMARIES.length));
}

interface Props extends RingFit {
  wheel: Wheel;
  occasion: Occasion;
}

export function BranchRing({
  wheel: { branch, options, focusId, choose, back },
  occasion,
  diameter,
  tight,
}: Props): ReactNode {
  const [held, setHeld] = useState<RingPart>(null);
  const opening = useOpening();
  const fadingIn = useAnimatedStyle(() => ({ opacity: opening.get() ** 3 }));
  const growing = useAnimatedStyle(() => ({
    transform: [{ scale: 0.7 + 0.3 * opening.get() }],
  }));

  const { hole, reach, button } = branch ? OF_THREE : OF_SEVEN;
  const count = options.length;
  const outer = diameter / 2;
  const ring = { outer, inner: outer * hole };

  const press = (part: RingPart): void => {
    const option = typeof part === 'number' && options[part];
    if (option) {
      choose(option.id);
    } else if (part === 'hub' && branch) {
      back();
    }
  };

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg aria-hidden width={diameter} height={diameter}>
        {options.map((option, index) => (
          <Wedge
            key={option.id}
            ring={ring}
            from={startOf(index, count, branch)}
            to={arcOf(index, count)}
            opening={opening}
            color={groundOf(option)}
            pressed={held === index}
          />
        ))}
      </Svg>
      <Animated.View
        style={[
          styles.placed,
          styles.hub,
          squareAt({ x: outer, y: outer }, 2 * ring.inner - space.md),
          branch && { backgroundColor: groundOf(branch) },
          branch && held === 'hub' && styles.held,
          growing,
        ]}
      >
        {branch ? (
          <PrimaryLabel emotion={branch} tight={tight} />
        ) : (
          <Moment {...occasion} />
        )}
      </Animated.View>
      <RingSurface ring={ring} count={count} onHold={setHeld} onPress={press} />
      <Animated.View
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, fadingIn]}
      >
        {options.map((option, index) => (
          <BranchButton
            key={option.id}
            emotion={option}
            tight={tight}
            takesFocus={option.id === focusId}
            onPressIn={() => setHeld(index)}
            onPressOut={() => setHeld(null)}
            onPress={() => choose(option.id)}
            labelStyle={{ width: outer * (1 - hole) }}
            style={[
              styles.placed,
              styles.button,
              squareAt(
                pointAt(ring, index / count, outer * reach),
                outer * button,
              ),
            ]}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  placed: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hub: { gap: 2, borderRadius: radius.pill },
  held: { opacity: 0.65 },
  button: { borderRadius: radius.card },
});
