import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import type { Occasion } from '../components/Moment';
import { useRingFit } from '../hooks/useRingFit';
import type { Wheel } from '../hooks/useWheel';
import { Bands } from './Bands';
import { FINDER_HEIGHT } from './FinderField';
import { Leaves } from './Leaves';
import { Ring } from './Ring';
import { questionOf } from './WheelHeader';

const HELP = {
  1: 'Tap a colour. There is no wrong answer.',
  2: 'Know the word? Tap it.\nNot sure? Tap the inner ring to compare two.',
};

/** The level that the wheel is on: a ring or its bands, or a secondary's two cards. */
export function Level({
  wheel,
  occasion,
}: {
  wheel: Wheel;
  occasion: Occasion;
}): ReactNode {
  const { branch, level, options, focusId, choose, noteTouch } = wheel;
  const fit = useRingFit(level);
  return (
    <View
      role="group"
      aria-label={questionOf(branch, occasion).subtitle}
      onStartShouldSetResponderCapture={noteTouch}
      style={[styles.level, fit && level === 2 && styles.whereFirstWas]}
    >
      {fit ? (
        <Ring {...fit} wheel={wheel} occasion={occasion} />
      ) : (
        <Bands wheel={wheel} />
      )}
      {level === 3 ? (
        <Leaves
          leaves={options.map(({ id }) => ({ leafId: id }))}
          focusId={focusId}
          onChoose={({ leafId }) => choose(leafId)}
        />
      ) : (
        fit && (
          <Text
            variant={fit.tight ? 'small' : 'body'}
            tone="textSecondary"
            centered
            style={styles.help}
          >
            {HELP[level]}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  whereFirstWas: { paddingTop: FINDER_HEIGHT + space.md },
  // Has room for two lines on both levels, so that the ring stays still.
  help: { minHeight: 40, marginTop: space.sm },
});
