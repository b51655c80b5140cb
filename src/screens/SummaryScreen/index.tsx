import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { DateRangeFields } from '@/components/DateRangeFields';
import { Header } from '@/components/Header';
import { Screen, ScreenBody } from '@/components/Screen';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { checkDates, type ChosenDates } from '@/utils/summary/dates';
import type { SummaryChoices } from '@/utils/summary/types';
import { describeRange } from '@/utils/time/describeRange';
import { useGrowingList } from './hooks/useGrowingList';
import { usePrint } from './hooks/usePrint';
import { useSummary } from './hooks/useSummary';
import { Choices } from './sections/Choices';
import { EntryList } from './sections/EntryList';
import { Preview } from './sections/Preview';
import { Problem } from './sections/Problem';

/** Every summary starts from these. No choice is remembered. */
const FIRST_CHOICES: SummaryChoices = { tags: true, list: false, notes: false };

/** A period on one page, to show to someone: the choices, the preview and the way to share it. */
export function SummaryScreen({
  navigation,
  route,
}: ScreenProps<'Summary'>): ReactNode {
  const [dates, setDates] = useState<ChosenDates>(route.params);
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [leftOutIds, setLeftOutIds] = useState<ReadonlySet<string>>(new Set());
  const { range, problem } = checkDates(dates);
  const { summary, entries, isComplete, failed } = useSummary(
    range,
    choices,
    leftOutIds,
  );
  const { shown, onScroll } = useGrowingList(entries);
  const print = usePrint(summary);

  const toggleEntry = useCallback((id: string) => {
    setLeftOutIds(before => {
      const after = new Set(before);
      return after.delete(id) ? after : after.add(id);
    });
  }, []);

  return (
    <Screen>
      <Header
        title="Summary"
        subtitle={range ? describeRange(range) : 'Choose the dates'}
        onBack={navigation.goBack}
      />
      <ScreenBody onScroll={onScroll} scrollEventThrottle={100}>
        <DateRangeFields
          dates={dates}
          invalid={!range}
          onChange={change => setDates({ ...dates, ...change })}
        />
        <Problem words={problem} failed={failed} />
        <Choices choices={choices} onChange={setChoices} />
        {summary && (
          <Preview summary={summary}>
            <EntryList
              heading={summary.list?.heading}
              entries={shown}
              leftOutIds={leftOutIds}
              onToggle={toggleEntry}
            />
          </Preview>
        )}
      </ScreenBody>
      <Button
        label="Share PDF"
        busy={print.isPending}
        disabled={!isComplete}
        onPress={print.mutate}
        style={styles.share}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  share: { marginHorizontal: space.lg, marginVertical: space.md },
});
