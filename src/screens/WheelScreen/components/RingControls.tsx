import { memo, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { size } from '@/theme';
import {
  centreOf,
  partAt,
  SIZE,
  type RingPart,
  type Wedge,
} from '@/utils/wheel/wedges';
import { isFromKeyboard } from '../focus';
import type { RingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';
import { OptionButton } from './OptionButton';
import { PrimaryLabel } from './PrimaryLabel';

interface Props extends RingFit {
  wheel: Wheel;
  /** One for each of the wheel's options. */
  wedges: Wedge[];
  onHold: (part: RingPart) => void;
  onFocus: (part: RingPart) => void;
}

/** What lies over a ring's picture: a square button in each wedge, and a surface for the taps that miss them. */
export const RingControls = memo(function Controls({
  wheel,
  wedges,
  diameter,
  tight,
  onHold,
  onFocus,
}: Props): ReactNode {
  const { branch, options } = wheel;
  const touched = useRef<RingPart>(null);
  const scale = diameter / SIZE;
  const side = branch ? size.touch : diameter * 0.19;

  const press = (part: RingPart): void => {
    const option = typeof part === 'number' && options[part];
    if (option) {
      wheel.choose(option.id);
    } else if (part === 'hub' && branch) {
      wheel.back();
    }
  };

  return (
    <>
      <Pressable
        testID="wheel-ring"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPressIn={({ nativeEvent: { locationX: x, locationY: y } }) => {
          touched.current = partAt(wedges, { x: x / scale, y: y / scale });
          onHold(touched.current);
        }}
        onPressOut={() => onHold(null)}
        onPress={() => press(touched.current)}
      />
      {options.map((option, index) => {
        const { x, y } = centreOf(wedges[index] as Wedge);
        const [left, top] = [x * scale - side / 2, y * scale - side / 2];
        return (
          <OptionButton
            key={option.id}
            wheel={wheel}
            option={option}
            onFocus={event => onFocus(isFromKeyboard(event) ? index : null)}
            onBlur={() => onFocus(null)}
            onPressIn={() => onHold(index)}
            onPressOut={() => onHold(null)}
            style={[styles.button, { left, top, width: side, height: side }]}
          >
            {!branch && (
              <PrimaryLabel
                primary={option}
                tight={tight}
                width={diameter * 0.24}
              />
            )}
          </OptionButton>
        );
      })}
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    // The wedge shows the focus.
    outlineWidth: 0,
  },
});
