import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import type { CellBox } from '@/utils/grid/cellShapes';

interface Props {
  box: CellBox;
  thickness: number;
  testID?: string;
}

/** An outline that hides nothing of the cell inside it. */
export function CellRing({ box, thickness, testID }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID={testID}
      style={[
        styles.ring,
        {
          left: box.x,
          top: box.y,
          width: box.width,
          height: box.height,
          borderRadius: box.radius,
          boxShadow: `0 0 0 ${thickness}px ${colors.text}`,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none' },
});
