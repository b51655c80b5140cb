import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DateField } from '@/components/DateField';
import { LoadFailed } from '@/components/LoadFailed';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useJournal } from '@/hooks/useJournal';
import { space } from '@/theme';
import type { DateRange, LocalDate } from '@/types/time';
import { spansAround, type Spans } from '@/utils/patterns/beforeAndAfter';
import { countOf, formatDate } from '@/utils/time/format';
import { countDays } from '@/utils/time/ranges';
import { LinkButton } from '../components/LinkButton';
import { SpanMix } from '../components/SpanMix';

interface Props {
  allTime: DateRange;
  onOpen: (range: DateRange) => void;
}

function Comparison({
  spans,
  onOpen,
}: Pick<Props, 'onOpen'> & { spans: Spans }): ReactNode {
  const before = useJournal('leafCounts', [spans.before]);
  const after = useJournal('leafCounts', [spans.after]);
  if (before.isError || after.isError) {
    return <LoadFailed query={before.isError ? before : after} />;
  }
  const days = countOf(countDays(spans.before), 'day');
  return (
    <>
      <Text variant="small" tone="textSecondary" aria-live="polite">
        {days} before that date, and {days} starting on it.
      </Text>
      {before.data && after.data && (
        <View style={styles.spans}>
          <SpanMix
            title="Before"
            range={spans.before}
            leaves={before.data}
            onOpen={onOpen}
          />
          <SpanMix
            title="After"
            range={spans.after}
            leaves={after.data}
            onOpen={onOpen}
          />
        </View>
      )}
    </>
  );
}

/** A button, and its sheet with the mixes of two equal spans around a date. It claims nothing about them. */
export function BeforeAndAfter({ allTime, onOpen }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const [date, setDate] = useState<LocalDate | null>(null);
  const spans = date ? spansAround(date, allTime) : null;

  function openSpan(range: DateRange): void {
    setOpen(false);
    onOpen(range);
  }

  return (
    <>
      <LinkButton label="Before and after…" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet tall title="Before and after" onClose={() => setOpen(false)}>
          <ScrollView contentContainerStyle={styles.body}>
            <Text aria-hidden variant="label" tone="textSecondary">
              Date
            </Text>
            <DateField
              label="Date"
              value={date}
              min={allTime.from}
              max={allTime.to}
              invalid={!!date && !spans}
              onChange={setDate}
            />
            {spans ? (
              <Comparison spans={spans} onOpen={openSpan} />
            ) : (
              <Text tone={date ? 'error' : 'textSecondary'} aria-live="polite">
                {date
                  ? `Choose a day after your first entry, on ${formatDate(allTime.from, 'short')}, and not in the future.`
                  : 'Choose a day when something changed, such as a new job or a move, to see up to 90 days on each side of it.'}
              </Text>
            )}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  spans: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
