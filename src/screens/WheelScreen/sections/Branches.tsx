import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rise } from '@/components/Rise';
import { Text } from '@/components/Text';
import { radius, size, space } from '@/theme';
import { BranchButton, groundOf } from '../components/BranchButton';
import type { Occasion } from '../components/Moment';
import { useRingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';
import { BranchRing } from './BranchRing';
import { FINDER_HEIGHT } from './FinderField';

interface Props {
  wheel: Wheel;
  occasion: Occasion;
}

/** The first two levels: a ring, or bands of the same colours when the text is too large for one. */
export function Branches({ wheel, occasion }: Props): ReactNode {
  const fit = useRingFit();
  return fit ? (
    <>
      {wheel.branch && <View style={styles.finderPlace} />}
      <BranchRing {...fit} wheel={wheel} occasion={occasion} />
      <Text tone="textSecondary" centered style={styles.help}>
        {wheel.branch
          ? 'Not quite it? Tap the middle to go back.'
          : 'Tap a colour. There is no wrong answer.'}
      </Text>
    </>
  ) : (
    <Rise from={space.lg} style={styles.bands}>
      {wheel.options.map(option => (
        <BranchButton
          key={option.id}
          emotion={option}
          takesFocus={option.id === wheel.focusId}
          onPress={() => wheel.choose(option.id)}
          style={[styles.band, { backgroundColor: groundOf(option) }]}
          labelStyle={!wheel.branch && styles.inLine}
        />
      ))}
    </Rise>
  );
}

const styles = StyleSheet.create({
  // Keeps the second ring where the first was.
  finderPlace: { height: FINDER_HEIGHT + space.sm },
  help: { marginTop: space.xl, marginBottom: space.sm },
  bands: { gap: space.sm },
  band: {
    minHeight: size.touch,
    padding: space.md,
    borderRadius: radius.card,
  },
  inLine: { flexDirection: 'row', gap: space.md },
});
