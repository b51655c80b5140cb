import { lazy, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLazySheet } from '@/hooks/useLazySheet';
import { radius, size } from '@/theme';
import type { LocalDate } from '@/types/time';
import { reachableDates, yearRange } from '@/utils/time/calendar';

const YearSheet = lazy(() => import('./YearSheet'));

export interface YearSwitcherProps {
  year: number;
  today: LocalDate;
  /** The date of the journal's last entry. */
  lastDate: LocalDate | null | undefined;
  onChange: (year: number) => void;
}

/** Steps through the years. The year itself opens a list, for a longer jump. */
export const YearSwitcher = memo(
  ({ year, today, lastDate, onChange }: YearSwitcherProps): ReactNode => {
    const [sheet, openSheet] = useLazySheet(YearSheet, {
      year,
      today,
      onChange,
    });
    return (
      <Stepper
        unit="year"
        name={String(year)}
        shown={yearRange(year)}
        reachable={reachableDates(today, lastDate)}
        onStep={step => onChange(year + step)}
      >
        <Touchable
          aria-label={`${year}, choose a year`}
          onPress={openSheet}
          style={styles.year}
        >
          <Text variant="title" centered aria-live="polite">
            {year}
          </Text>
        </Touchable>
        {sheet}
      </Stepper>
    );
  },
);

const styles = StyleSheet.create({
  year: {
    minWidth: size.touch,
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
