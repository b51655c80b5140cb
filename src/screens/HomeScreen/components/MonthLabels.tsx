import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { space } from '@/theme';
import type { LocalDate } from '@/types/time';
import { monthOf, monthsOf } from '@/utils/time/calendar';
import { formatDate } from '@/utils/time/format';

/** Wide enough for names of three letters. Longer ones widen the column. */
export const MONTH_LABELS_WIDTH = 40;

interface Props {
  year: number;
  today: LocalDate;
  rowHeight: number;
  /** Stands in for the user's text size, which the grid follows only so far. */
  scale: number;
}

/** The name of each of the grid's rows, which opens that month. */
export const MonthLabels = memo(
  ({ year, today, rowHeight, scale }: Props): ReactNode => {
    const navigation = useAppNavigation();
    const type = { fontSize: 11 * scale, lineHeight: rowHeight };
    return (
      <View style={styles.months}>
        {monthsOf(year).map((month, row) => {
          const name = formatDate(month, 'monthShort');
          return (
            <Touchable
              key={row}
              aria-label={`${name} ${year}`}
              accessibilityHint="Opens the month's calendar"
              onPress={() => navigation.navigate('Month', { month })}
              style={[styles.month, { height: rowHeight }]}
            >
              <Text
                variant="captionStrong"
                tone={month === monthOf(today) ? 'text' : 'accent'}
                numberOfLines={1}
                allowFontScaling={false}
                style={type}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  months: { minWidth: MONTH_LABELS_WIDTH, maxWidth: '35%' },
  month: { paddingStart: 10, paddingEnd: space.xs, borderRadius: space.sm },
});
