import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { LogAgain } from '@/components/LogAgain';
import { Screen, ScreenBody } from '@/components/Screen';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/types/navigation';
import { BackGoesUp } from './components/BackGoesUp';
import { useFinder } from './hooks/useFinder';
import { useWheel, type WheelProps } from './hooks/useWheel';
import { FinderAnswer } from './sections/FinderAnswer';
import { FinderField } from './sections/FinderField';
import { Level } from './sections/Level';
import { WheelHeader } from './sections/WheelHeader';

export function WheelScreen({
  navigation,
  route,
}: ScreenProps<'Wheel'>): ReactNode {
  // A preloaded screen gets a new `navigation` as it opens, which must not draw it all again.
  const latest = useRef(navigation);
  latest.current = navigation;
  return <WheelSections {...route.params} navigation={latest} />;
}

const WheelSections = memo(function Sections(props: WheelProps): ReactNode {
  const { date, purpose, from, navigation } = props;
  const today = useToday();
  const occasion = { purpose, pastDate: date === today ? undefined : date };
  const wheel = useWheel(props);
  const finder = useFinder();
  const isFirstLevel = wheel.level === 1;
  const isAnswered = isFirstLevel && !!finder.found?.length;
  // Read ahead for the leaf cards, without redrawing the ring. Under a form, the wheel reads nothing.
  useJournal('leafCounts', [], {
    notifyOnChangeProps: [],
    enabled: () => navigation.current.isFocused(),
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
});
