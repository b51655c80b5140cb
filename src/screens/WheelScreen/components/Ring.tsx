import {
  memo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import type { Emotion } from '@/types/emotion';
import {
  centreOf,
  partAt,
  SIZE,
  VIEW_BOX,
  outlinePath,
  type RingPart,
  type Wedge,
} from '@/utils/wheel/wedges';
import { isFromKeyboard } from '../focus';
import type { Wheel } from '../hooks/useWheel';
import { OptionButton } from './OptionButton';
import { Swell } from './Swell';

interface Props {
  wheel: Wheel;
  /** One for each of the wheel's options. */
  wedges: Wedge[];
  diameter: number;
  /** Each option has a square button of this side, in the middle of its wedge. */
  buttonSide: number;
  renderLabel?: (option: Emotion) => ReactNode;
}

type SetPart = (part: RingPart) => void;

const RingButtons = memo(function Buttons({
  wheel,
  wedges,
  diameter,
  buttonSide: side,
  renderLabel,
  onHold,
  onFocus,
}: Props & { onHold: SetPart; onFocus: SetPart }): ReactNode {
  const place = (at: number): number => (at * diameter) / SIZE - side / 2;
  return wheel.options.map((option, index) => {
    const { x, y } = centreOf(wedges[index] as Wedge);
    return (
      <OptionButton
        key={option.id}
        wheel={wheel}
        option={option}
        onFocus={event => onFocus(isFromKeyboard(event) ? index : null)}
        onBlur={() => onFocus(null)}
        onPressIn={() => onHold(index)}
        onPressOut={() => onHold(null)}
        style={[
          styles.button,
          { left: place(x), top: place(y), width: side, height: side },
        ]}
      >
        {renderLabel?.(option)}
      </OptionButton>
    );
  });
});

/** A wheel whose wedges can be chosen. Its children are the SVG shapes that draw it. */
export function Ring({
  hub,
  children,
  ...props
}: PropsWithChildren<Props & { hub: ReactNode }>): ReactNode {
  const { wheel, wedges, diameter } = props;
  const { colors } = useTheme();
  const touched = useRef<RingPart>(null);
  const [held, setHeld] = useState<RingPart>(null);
  const [focused, setFocused] = useState<RingPart>(null);
  const [heldWedge, focusedWedge] = [held, focused].map(
    part => typeof part === 'number' && wedges[part],
  );

  const press = (part: RingPart): void => {
    const option = typeof part === 'number' && wheel.options[part];
    if (option) {
      wheel.choose(option.id);
    } else if (part === 'hub' && wheel.branch) {
      wheel.back();
    }
  };

  return (
    <Swell diameter={diameter}>
      <Svg aria-hidden width={diameter} height={diameter} viewBox={VIEW_BOX}>
        {children}
        {heldWedge && (
          <Path
            d={outlinePath(heldWedge)}
            fill={colors.background}
            opacity={0.35}
          />
        )}
        {focusedWedge && (
          <Path
            d={outlinePath(focusedWedge)}
            fill="none"
            stroke={colors.text}
            strokeWidth={3}
          />
        )}
      </Svg>
      {!wheel.branch && hub}
      {/* Takes the taps that miss a wedge's button. */}
      <Pressable
        testID="wheel-ring"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={[
          StyleSheet.absoluteFill,
          styles.centred,
          held === 'hub' && styles.held,
        ]}
        onPressIn={({ nativeEvent: { locationX, locationY } }) => {
          const scale = SIZE / diameter;
          touched.current = partAt(wedges, {
            x: locationX * scale,
            y: locationY * scale,
          });
          setHeld(touched.current);
        }}
        onPressOut={() => setHeld(null)}
        onPress={() => press(touched.current)}
      >
        {wheel.branch && hub}
      </Pressable>
      <RingButtons {...props} onHold={setHeld} onFocus={setFocused} />
    </Swell>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  centred,
  held: { opacity: 0.65 },
  // The wedge shows the focus.
  button: { ...centred, position: 'absolute', outlineWidth: 0 },
});
