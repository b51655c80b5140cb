import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { space } from '@/theme';
import type { LocalDate } from '@/types/time';
import { monthOf, monthsOf } from '@/utils/time/calendar';
import { formatDate, formatNumber } from '@/utils/time/format';
import type { GridLayout } from '@/utils/grid/yearGrid';

const NUMBERED_DAYS = [1, 5, 10, 15, 20, 25, 30];

interface Props {
  /** Stands in for the user's text size, which the grid follows only so far. */
  scale: number;
}

export const DayNumbers = memo(
  ({ layout, scale }: Props & { layout: GridLayout }): ReactNode => {
    const { width, columnWidth } = layout;
    const type = { fontSize: 10 * scale, lineHeight: 14 * scale };
    return (
      <View aria-hidden style={{ width, height: type.lineHeight + 2 }}>
        {NUMBERED_DAYS.map(day => (
          <Text
            key={day}
            tone="textSecondary"
            centered
            allowFontScaling={false}
            style={[
              styles.number,
              type,
              { left: (day - 2.5) * columnWidth, width: 4 * columnWidth },
            ]}
          >
            {formatNumber(day)}
          </Text>
        ))}
      </View>
    );
  },
);

export const MonthLabels = memo(
  ({
    year,
    today,
    rowHeight,
    scale,
  }: Props & {
    year: number;
    today: LocalDate;
    rowHeight: number;
  }): ReactNode => {
    const navigation = useAppNavigation();
    const type = { fontSize: 11 * scale, lineHeight: rowHeight };
    return (
      <View style={styles.months}>
        {monthsOf(year).map((month, row) => (
          <Touchable
            key={row}
            aria-label={formatDate(month, 'month')}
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
              {formatDate(month, 'monthShort')}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  number: { position: 'absolute' },
  months: { maxWidth: '35%' },
  month: {
    paddingStart: 10,
    paddingEnd: space.xs,
    borderRadius: space.sm,
  },
});
