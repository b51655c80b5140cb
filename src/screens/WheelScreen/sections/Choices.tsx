import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { Text } from '@/components/Text';
import { size, space } from '@/theme';
import {
  FAMILY_WEDGES,
  PRIMARY_WEDGES,
  outlinePath,
} from '@/utils/wheel/wedges';
import { FamilyHub } from '../components/FamilyHub';
import { FamilyShapes } from '../components/FamilyShapes';
import { Moment, type Occasion } from '../components/Moment';
import { PrimaryLabel } from '../components/PrimaryLabel';
import { Ring } from '../components/Ring';
import { useRingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';
import { Bands } from './Bands';
import { FINDER_HEIGHT } from './FinderField';

const PRIMARY_OUTLINES = PRIMARY_WEDGES.map(outlinePath);

/** The first two levels: the ring of primaries, and a primary's own wheel. */
export function Choices({
  wheel,
  occasion,
}: {
  wheel: Wheel;
  occasion: Occasion;
}): ReactNode {
  const fit = useRingFit();
  if (!fit) {
    return <Bands wheel={wheel} />;
  }
  const { diameter, tight } = fit;
  const { branch, options } = wheel;
  return (
    <>
      {branch && <View style={styles.finderPlace} />}
      {branch ? (
        <Ring
          key={branch.id}
          wheel={wheel}
          wedges={FAMILY_WEDGES}
          diameter={diameter}
          buttonSide={size.touch}
          hub={<FamilyHub emotionId={branch.id} diameter={diameter} />}
        >
          <FamilyShapes branch={branch} />
        </Ring>
      ) : (
        <Ring
          wheel={wheel}
          wedges={PRIMARY_WEDGES}
          diameter={diameter}
          buttonSide={diameter * 0.19}
          renderLabel={primary => (
            <PrimaryLabel
              primary={primary}
              tight={tight}
              width={diameter * 0.24}
            />
          )}
          hub={<Moment {...occasion} width={diameter * 0.36} />}
        >
          {options.map(({ id, colorHex }, at) => (
            <Path key={id} d={PRIMARY_OUTLINES[at]} fill={colorHex} />
          ))}
        </Ring>
      )}
      <Text
        variant={tight ? 'small' : 'body'}
        tone="textSecondary"
        centered
        style={styles.help}
      >
        {branch
          ? 'Know the word? Tap it.\nNot sure? Tap the inner ring to compare two.'
          : 'Tap a colour. There is no wrong answer.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // These two keep the second ring where the first was.
  finderPlace: { height: FINDER_HEIGHT },
  help: { minHeight: 40, marginTop: space.sm },
});
