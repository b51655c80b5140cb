import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useAppWidth } from '@/hooks/useAppWidth';
import type { CalendarGutters } from '@/hooks/useCalendarGutters';
import { useSettings } from '@/hooks/useSettings';
import { LARGE_TEXT, space, useTextScale } from '@/theme';
import type { DayCell } from '@/types/journal';
import type { LocalDate, LocalMonth } from '@/types/time';
import { monthOf, weeksOf } from '@/utils/time/calendar';
import { firstWeekday, formatDate } from '@/utils/time/format';
import { DayButton } from '../components/DayButton';

const TILE_GAP = 7;

interface Props extends CalendarGutters {
  month: LocalMonth;
  today: LocalDate;
  cells: Map<LocalDate, DayCell>;
}

export function Calendar({
  month,
  today,
  cells,
  margin,
  padding,
}: Props): ReactNode {
  const weeks = useMemo(() => weeksOf(month, firstWeekday()), [month]);
  const { splitCells } = useSettings();
  const naming = useTextScale() > LARGE_TEXT ? 'weekdayInitial' : 'weekday';
  // Not measured: the height follows the width, so a scroll bar could come and go for ever.
  const width = useAppWidth() - 2 * (margin + padding);
  const side = Math.floor(width / 7 - TILE_GAP);

  return (
    <Card style={[styles.card, { paddingHorizontal: padding }]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            variant="captionStrong"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={2}
            style={styles.column}
          >
            {formatDate(date, naming)}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date =>
            monthOf(date) === month ? (
              <DayButton
                key={date}
                date={date}
                today={today}
                cell={cells.get(date)}
                side={side}
                isSplit={splitCells}
              />
            ) : (
              <View key={date} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md, paddingBottom: space.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
