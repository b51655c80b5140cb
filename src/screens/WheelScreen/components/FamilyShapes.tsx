import { memo, type ReactNode } from 'react';
import { Defs, G, Path, Text, TextPath } from 'react-native-svg';
import { fonts, lookOf, tint } from '@/theme';
import type { Emotion } from '@/types/emotion';
import { descendantsOf, primaryOf } from '@/utils/emotions/catalogue';
import { baselinePath, FAMILY_WEDGES, outlinePath } from '@/utils/wheel/wedges';

/** In the wheel's own units, so that names grow with the wheel. */
const FONT_SIZE = 17;

const OUTLINES = FAMILY_WEDGES.map(outlinePath);
const BASELINES = (
  <Defs>
    {FAMILY_WEDGES.map((wedge, at) => (
      <Path
        key={at}
        id={`baseline-${at}`}
        d={baselinePath(wedge, FONT_SIZE * 0.7)}
      />
    ))}
  </Defs>
);

interface Props {
  /** A primary, or a secondary to pick out from the rest of its family. */
  branch: Emotion;
  hasNames: boolean;
}

/** The SVG shapes of a primary's wheel: its three secondaries inside, and their six leaves outside. */
export const FamilyShapes = memo(function Shapes({
  branch,
  hasNames,
}: Props): ReactNode {
  const { color, onColor, pale, onPale } = lookOf(branch.id);
  const lit = [branch, ...descendantsOf(branch.id)];

  const parts = descendantsOf(primaryOf(branch.id).id).map(emotion => {
    const isLeaf = emotion.level === 3;
    return lit.includes(emotion)
      ? {
          name: emotion.name,
          fill: isLeaf ? pale : color,
          ink: isLeaf ? onPale : onColor,
        }
      : {
          fill: tint(color, isLeaf ? 0.1 : 0.18),
        };
  });

  return (
    <G fontFamily={fonts.bold} fontSize={FONT_SIZE} textAnchor="middle">
      {[...new Set(parts.map(({ fill }) => fill))].map(fill => (
        <Path
          key={fill}
          fill={fill}
          d={OUTLINES.filter((_, at) => parts[at]?.fill === fill).join('')}
        />
      ))}
      {BASELINES}
      {hasNames &&
        parts.map(
          ({ name, ink }, at) =>
            name && (
              <Text key={name} fill={ink}>
                <TextPath href={`#baseline-${at}`} startOffset="50%">
                  {name}
                </TextPath>
              </Text>
            ),
        )}
    </G>
  );
});
