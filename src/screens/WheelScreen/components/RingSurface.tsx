import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { partAt, type Ring, type RingPart } from '@/utils/wheel/ring';

interface Props {
  ring: Ring;
  count: number;
  onHold: (part: RingPart) => void;
  onPress: (part: RingPart) => void;
}

/**
 * Takes the taps that miss a wedge's button, which is only a square. It never
 * moves, so a tap during the animation goes to the wedge that is on its way there.
 */
export function RingSurface({
  ring,
  count,
  onHold,
  onPress,
}: Props): ReactNode {
  const touched = useRef<RingPart>(null);
  return (
    <Pressable
      testID="wheel-ring"
      aria-hidden
      accessible={false}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, { borderRadius: ring.outer }]}
      onPressIn={({ nativeEvent: { locationX: x, locationY: y } }) => {
        touched.current = partAt(ring, count, { x, y });
        onHold(touched.current);
      }}
      onPressOut={() => onHold(null)}
      onPress={() => onPress(touched.current)}
    />
  );
}
