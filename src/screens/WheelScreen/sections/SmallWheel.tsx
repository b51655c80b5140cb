import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Emotion } from '@/types/emotion';
import { VIEW_BOX } from '@/utils/wheel/wedges';
import { FamilyHub } from '../components/FamilyHub';
import { FamilyShapes } from '../components/FamilyShapes';
import { Swell } from '../components/Swell';
import { useSmallWheelFit } from '../hooks/useRingFit';

/** Over a secondary's two cards, a picture of where they are on the wheel. */
export function SmallWheel({ branch }: { branch: Emotion }): ReactNode {
  const { diameter, hasNames } = useSmallWheelFit();
  return (
    <Swell diameter={diameter}>
      <Svg aria-hidden width={diameter} height={diameter} viewBox={VIEW_BOX}>
        <FamilyShapes branch={branch} hasNames={hasNames} />
      </Svg>
      <FamilyHub emotionId={branch.id} diameter={diameter} hasName={hasNames} />
    </Swell>
  );
}
