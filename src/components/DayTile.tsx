import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { DayCell } from '@/types/journal';
import { paintBlank, paintCell, toPixel } from '@/utils/grid/cellShapes';
import { Patches } from './Patches';

interface Props {
  cell: DayCell | undefined;
  width: number;
  height: number;
  radius: number;
  isAhead?: boolean;
}

/** One day's cell by itself, at any size. */
export function DayTile({ cell, isAhead = false, ...shape }: Props): ReactNode {
  const pixelRatio = useWindowDimensions().scale;
  const extent = {
    width: toPixel(shape.width, pixelRatio),
    height: toPixel(shape.height, pixelRatio),
  };
  const box = {
    ...extent,
    x: 0,
    y: 0,
    radius: shape.radius,
    pixelRatio,
    seam: toPixel(1, pixelRatio),
  };
  return (
    <View aria-hidden style={extent}>
      <Patches
        {...extent}
        patches={cell ? paintCell(cell, box) : paintBlank(box, isAhead)}
      />
    </View>
  );
}
