import { useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { LogAgain } from '@/components/LogAgain';
import { Screen, ScreenBody } from '@/components/Screen';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/types/navigation';
import { BackGoesUp } from './components/BackGoesUp';
import { useFinder } from './hooks/useFinder';
import { useWheel } from './hooks/useWheel';
import { FinderAnswer } from './sections/FinderAnswer';
import { FinderField } from './sections/FinderField';
import { Level } from './sections/Level';
import { WheelHeader } from './sections/WheelHeader';

export function WheelScreen(props: ScreenProps<'Wheel'>): ReactNode {
  const { date, purpose, from } = props.route.params ?? {};
  const today = useToday();
  const occasion = { purpose, pastDate: date === today ? undefined : date };
  const wheel = useWheel(props);
  const finder = useFinder();
  const isFirstLevel = wheel.level === 1;
  const isAnswered = isFirstLevel && !!finder.found?.length;
  // Read ahead for the leaf cards, without redrawing the ring. Under a form, the wheel reads nothing.
  useJournal('leafCounts', [], {
    notifyOnChangeProps: [],
    enabled: props.navigation.isFocused,
  });

  const body = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    body.current?.scrollTo({ y: 0, animated: false });
  }, [wheel.level]);

  return (
    <Screen>
      <BackGoesUp wheel={wheel} />
      <WheelHeader wheel={wheel} occasion={occasion} />
      <ScreenBody ref={body}>
        {isFirstLevel && (
          <>
            <FinderField finder={finder} onFocus={wheel.releaseFocus} />
            {finder.text === '' ? (
              from && (
                <LogAgain
                  onChoose={emotionId => wheel.finish({ emotionId }, from)}
                />
              )
            ) : (
              <FinderAnswer
                finder={finder}
                onChoose={({ leafId: emotionId, word }) =>
                  wheel.finish({ emotionId, word }, 'finder')
                }
              />
            )}
          </>
        )}
        {!isAnswered && <Level wheel={wheel} occasion={occasion} />}
      </ScreenBody>
    </Screen>
  );
}
