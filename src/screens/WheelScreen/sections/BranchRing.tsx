import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { radius } from '@/theme';
import { arcOf, type RingPart } from '@/utils/wheel/ring';
import {
  BranchButton,
  groundOf,
  PrimaryLabel,
} from '../components/BranchButton';
import { Moment, type Occasion } from '../components/Moment';
import { RingSurface } from '../components/RingSurface';
import { Wedge } from '../components/Wedge';
import { isFromKeyboard } from '../focus';
import { useRingAnimation } from '../hooks/useRingAnimation';
import type { RingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';
import { layOutRing } from '../ringLayout';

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
  const [focused, setFocused] = useState<number | null>(null);
  const opening = useRingAnimation();
  const fadingIn = useAnimatedStyle(() => ({ opacity: opening.get() ** 3 }));

  const count = options.length;
  const layout = layOutRing(diameter, count, branch);
  const { ring } = layout;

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
      <View
        style={[
          styles.placed,
          styles.hub,
          layout.hub,
          branch && { backgroundColor: groundOf(branch) },
          branch && held === 'hub' && styles.held,
        ]}
      >
        {branch ? (
          <PrimaryLabel emotion={branch} tight={tight} />
        ) : (
          <Moment {...occasion} />
        )}
      </View>
      <Svg
        aria-hidden
        width={diameter}
        height={diameter}
        viewBox={layout.viewBox}
      >
        {options.map((option, index) => (
          <Wedge
            key={option.id}
            ring={ring}
            from={layout.startOf(index)}
            to={arcOf(index, count)}
            opening={opening}
            color={groundOf(option)}
            pressed={held === index}
            focused={focused === index}
          />
        ))}
      </Svg>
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
            onFocus={event => setFocused(isFromKeyboard(event) ? index : null)}
            onBlur={() => setFocused(null)}
            onPressIn={() => setHeld(index)}
            onPressOut={() => setHeld(null)}
            onPress={() => choose(option.id)}
            labelStyle={{ width: ring.outer - ring.inner }}
            style={[styles.placed, styles.button, layout.buttonOf(index)]}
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
  // The wedge shows the focus.
  button: { outlineWidth: 0 },
});
