import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { lookOf, tint } from '@/theme';
import { joinPatches, type Ink, type Patch } from '@/utils/cellShapes';

interface Props {
  patches: Patch[];
  width: number;
  height: number;
}

/** Draws any number of days with one path for each colour. */
export function Patches({ patches, width, height }: Props): ReactNode {
  const { emptyDay } = useTheme().colors;
  const blanks: Partial<Record<Ink, string>> = {
    empty: emptyDay,
    ahead: tint(emptyDay, 0.55),
  };
  return (
    <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
      {joinPatches(patches).map(({ ink, path }) => (
        <Path key={ink} d={path} fill={blanks[ink] ?? lookOf(ink).color} />
      ))}
    </Svg>
  );
}
