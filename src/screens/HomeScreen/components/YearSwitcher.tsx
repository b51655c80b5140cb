import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useJournal } from '@/hooks/useJournal';
import { useReachableDates } from '@/hooks/useReachableDates';
import { radius, size, space } from '@/theme';
import type { LocalDate } from '@/types/time';
import { yearOf, yearRange } from '@/utils/time/calendar';

/** Listed before the journal's first, for filling in. */
const EARLIER_YEARS = 4;

interface Props {
  year: number;
  today: LocalDate;
  onChange: (year: number) => void;
}

/** Steps through the years. The year itself opens a list, for a longer jump. */
export function YearSwitcher({ year, today, onChange }: Props): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const reachable = useReachableDates(today);
  const firstDate = useJournal('overview', []).data?.firstDate ?? today;
  const newest = yearOf(reachable.to);
  const oldest = Math.max(
    yearOf(reachable.from),
    Math.min(year, yearOf(firstDate)) - EARLIER_YEARS,
  );
  const years = Array.from(
    { length: newest - oldest + 1 },
    (_, age) => newest - age,
  );

  return (
    <Stepper
      unit="year"
      name={String(year)}
      shown={yearRange(year)}
      reachable={reachable}
      onStep={step => onChange(year + step)}
    >
      <Touchable
        aria-label={`${year}, choose a year`}
        onPress={() => setChoosing(true)}
        style={styles.year}
      >
        <Text variant="title" centered aria-live="polite">
          {year}
        </Text>
      </Touchable>
      {isChoosing && (
        <Sheet title="Choose a year" onClose={() => setChoosing(false)}>
          <ScrollView contentContainerStyle={styles.years}>
            <ChipRow>
              {years.map(choice => (
                <Chip
                  key={choice}
                  label={String(choice)}
                  selected={choice === year}
                  style={styles.choice}
                  onPress={() => {
                    setChoosing(false);
                    onChange(choice);
                  }}
                />
              ))}
            </ChipRow>
          </ScrollView>
        </Sheet>
      )}
    </Stepper>
  );
}

const styles = StyleSheet.create({
  year: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  years: { padding: space.lg, paddingTop: 0 },
  choice: { minWidth: 65 },
});
