import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/contexts/ThemeContext';
import { PRIMARIES } from '@/utils/emotions/catalogue';
import {
  FAMILY_WEDGES,
  outlinePath,
  PRIMARY_WEDGES,
  SIZE,
  type RingPart,
} from '@/utils/wheel/wedges';
import { FamilyHub } from '../components/FamilyHub';
import { FamilyShapes } from '../components/FamilyShapes';
import { Moment, type Occasion } from '../components/Moment';
import { RingControls } from '../components/RingControls';
import { Swell } from '../components/Swell';
import type { RingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';

const PRIMARY_SHAPES = PRIMARY_WEDGES.map((wedge, at) => (
  <Path key={at} d={outlinePath(wedge)} fill={PRIMARIES[at]?.colorHex} />
));

interface Props extends RingFit {
  wheel: Wheel;
  occasion: Occasion;
}

/**
 * The wheel itself: the seven primaries, then one primary's own wheel, and on the
 * third level a small picture of that. One stays mounted through all three.
 */
export function Ring({ wheel, occasion, ...fit }: Props): ReactNode {
  const { colors } = useTheme();
  const [held, setHeld] = useState<RingPart>(null);
  const [focused, setFocused] = useState<RingPart>(null);
  const { branch, level } = wheel;
  const square = { width: fit.diameter, height: fit.diameter };
  const wedges = [PRIMARY_WEDGES, FAMILY_WEDGES][level - 1];
  const [heldWedge, focusedWedge] = [held, focused].map(
    part => typeof part === 'number' && wedges?.[part],
  );
  const hasNames = level < 3 || !fit.tight;

  return (
    <Swell level={level} style={[styles.ring, square]}>
      <Svg aria-hidden {...square} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        {branch ? (
          <FamilyShapes branch={branch} hasNames={hasNames} />
        ) : (
          PRIMARY_SHAPES
        )}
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
      {branch ? (
        <FamilyHub
          emotionId={branch.id}
          diameter={fit.diameter}
          hasName={hasNames}
          isHeld={held === 'hub'}
        />
      ) : (
        <Moment {...occasion} width={fit.diameter * 0.36} />
      )}
      {wedges && (
        <RingControls
          {...fit}
          wheel={wheel}
          wedges={wedges}
          onHold={setHeld}
          onFocus={setFocused}
        />
      )}
    </Swell>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
