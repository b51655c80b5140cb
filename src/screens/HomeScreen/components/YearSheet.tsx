import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { useJournal } from '@/hooks/useJournal';
import { useReachableDates } from '@/hooks/useReachableDates';
import { space } from '@/theme';
import type { LocalDate } from '@/types/time';
import { yearOf } from '@/utils/time/calendar';

/** Listed before the journal's first, for filling in. */
const EARLIER_YEARS = 4;

interface Props {
  year: number;
  today: LocalDate;
  onChange: (year: number) => void;
  onClose: () => void;
}

/** Lists the journal's years, the latest first. */
export default function YearSheet({
  year,
  today,
  onChange,
  onClose,
}: Props): ReactNode {
  const reachable = useReachableDates(today);
  const overview = useJournal('overview', []);
  const newest = yearOf(reachable.to);
  const oldest = Math.max(
    yearOf(reachable.from),
    Math.min(year, yearOf(overview.data?.firstDate ?? today)) - EARLIER_YEARS,
  );
  const years = Array.from(
    { length: newest - oldest + 1 },
    (_, age) => newest - age,
  );

  return overview.isFetching ? null : (
    <Sheet title="Choose a year" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.years}>
        <ChipRow>
          {years.map(choice => (
            <Chip
              key={choice}
              label={String(choice)}
              selected={choice === year}
              style={styles.choice}
              onPress={() => {
                onClose();
                onChange(choice);
              }}
            />
          ))}
        </ChipRow>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  years: { padding: space.lg, paddingTop: 0 },
  choice: { minWidth: 65 },
});
