import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenBody } from '@/components/Screen';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { speaksOfSelfHarm } from '@/utils/finder/crisisWords';
import { SupportNote } from './components/SupportNote';
import { useFinder } from './hooks/useFinder';
import { useWheel } from './hooks/useWheel';
import { Branches } from './sections/Branches';
import { FinderField } from './sections/FinderField';
import { Leaves } from './sections/Leaves';
import { questionOf, WheelHeader } from './sections/WheelHeader';

export function WheelScreen(props: ScreenProps<'Wheel'>): ReactNode {
  const { date, purpose } = props.route.params ?? {};
  const today = useToday();
  const occasion = {
    purpose,
    pastDate: date === today ? undefined : date,
  };
  const wheel = useWheel(props);
  const { branch, options, focusId, choose } = wheel;
  const finder = useFinder();
  // Read ahead for the leaf cards, without redrawing the ring as it opens.
  useJournal('leafCounts', [], { notifyOnChangeProps: [] });

  return (
    <Screen>
      <WheelHeader wheel={wheel} occasion={occasion} />
      <ScreenBody key={branch?.id} contentContainerStyle={styles.body}>
        {!branch && (
          <FinderField finder={finder} onFocus={wheel.releaseFocus} />
        )}
        {!branch && speaksOfSelfHarm(finder.text) && <SupportNote />}
        {!branch && finder.found?.length ? (
          <Leaves
            leaves={finder.found}
            onChoose={leafId => choose(leafId, 'finder')}
          />
        ) : (
          <View
            role="group"
            aria-label={questionOf(branch, occasion).subtitle}
            style={styles.level}
          >
            {branch?.level === 2 ? (
              <Leaves
                leaves={options.map(({ id }) => ({ leafId: id }))}
                focusId={focusId}
                onChoose={choose}
              />
            ) : (
              <Branches wheel={wheel} occasion={occasion} />
            )}
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  level: { flexGrow: 1, justifyContent: 'center' },
});
