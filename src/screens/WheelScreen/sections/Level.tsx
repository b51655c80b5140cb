import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import type { Occasion } from '../components/Moment';
import type { Wheel } from '../hooks/useWheel';
import { Choices } from './Choices';
import { Leaves } from './Leaves';
import { SmallWheel } from './SmallWheel';
import { questionOf } from './WheelHeader';

/** The level that the wheel is on: a ring, or a secondary's two cards. */
export function Level({
  wheel,
  occasion,
}: {
  wheel: Wheel;
  occasion: Occasion;
}): ReactNode {
  const { branch, options, focusId, choose, noteTouch } = wheel;
  return (
    <View
      role="group"
      aria-label={questionOf(branch, occasion).subtitle}
      onStartShouldSetResponderCapture={noteTouch}
      style={styles.level}
    >
      {branch?.level === 2 ? (
        <>
          <SmallWheel branch={branch} />
          <Leaves
            leaves={options.map(({ id }) => ({ leafId: id }))}
            focusId={focusId}
            onChoose={({ leafId }) => choose(leafId)}
          />
        </>
      ) : (
        <Choices wheel={wheel} occasion={occasion} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1, justifyContent: 'center', gap: space.md },
});
