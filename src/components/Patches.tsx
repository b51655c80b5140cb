import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { lookOf, tint } from '@/theme';
import { joinPatches, type Ink, type Patch } from '@/utils/grid/cellShapes';

interface Props {
  patches: Patch[];
  width: number;
  height: number;
  /** Gets an edge, so that it stands out even where its colour does not. */
  outlined?: Ink | null;
}

/** Draws any number of days with one path for each colour. */
export function Patches({
  patches,
  width,
  height,
  outlined,
}: Props): ReactNode {
  const { emptyDay, textSecondary } = useTheme().colors;
  const blanks: Partial<Record<Ink, string>> = {
    empty: emptyDay,
    ahead: tint(emptyDay, 0.55),
  };
  const layers = joinPatches(patches).sort(
    (a, b) => Number(a.ink === outlined) - Number(b.ink === outlined),
  );
  return (
    <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
      {layers.map(({ ink, path }) => (
        <Path
          key={ink}
          d={path}
          fill={blanks[ink] ?? lookOf(ink).color}
          stroke={ink === outlined ? textSecondary : 'none'}
          strokeWidth={0.5}
        />
      ))}
    </Svg>
  );
}
