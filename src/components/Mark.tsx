import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK, MARK_SIZE } from '@/theme/mark';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
        {MARK.map(({ path, color }) => (
          <Path key={color} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
