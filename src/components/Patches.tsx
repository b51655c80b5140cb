import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { lookOf, tint, type Palette } from '@/theme';
import { joinPatches, type Ink, type Patch } from '@/utils/grid/cellShapes';

interface Props {
  patches: Patch[];
  width: number;
  height: number;
  /** Gets an edge, so that it stands out even where its colour does not. */
  outlined?: Ink | null;
}

export function colorOfInk(ink: Ink, { emptyDay }: Palette): string {
  if (ink === 'ahead') {
    return tint(emptyDay, 0.55);
  }
  return ink === 'empty' ? emptyDay : lookOf(ink).color;
}

/** Draws any number of days with one path for each colour. */
export function Patches({
  patches,
  width,
  height,
  outlined,
}: Props): ReactNode {
  const { colors } = useTheme();
  const layers = joinPatches(patches).sort(
    (a, b) => Number(a.ink === outlined) - Number(b.ink === outlined),
  );
  return (
    <Svg aria-hidden width={Math.ceil(width)} height={Math.ceil(height)}>
      {layers.map(({ ink, path }) => (
        <Path
          key={ink}
          d={path}
          fill={colorOfInk(ink, colors)}
          stroke={ink === outlined ? colors.textSecondary : 'none'}
          strokeWidth={0.5}
        />
      ))}
    </Svg>
  );
}
