import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { DayCell } from '@/types/journal';
import { paintBlank, paintCell, toPixel } from '@/utils/grid/cellShapes';
import { Patches } from './Patches';

interface Props {
  cell: DayCell | undefined;
  width: number;
  height: number;
  radius: number;
  isAhead?: boolean;
  /** Off, it shows the day's dominant colour alone. */
  isSplit?: boolean;
}

/** One day's cell by itself, at any size. */
export function DayTile({
  cell,
  isAhead = false,
  isSplit = true,
  ...shape
}: Props): ReactNode {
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
  const view = { isSplit, isolated: null };
  return (
    <Patches
      {...extent}
      patches={cell ? paintCell(cell, box, view) : paintBlank(box, isAhead)}
    />
  );
}
