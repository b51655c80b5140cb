import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayTile } from '@/components/DayTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { radius, space } from '@/theme';
import type { DayCell } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { dayOf } from '@/utils/time/calendar';
import { describeDay } from '@/utils/grid/describeDays';
import { formatDate, formatNumber } from '@/utils/time/format';

interface Props {
  date: LocalDate;
  today: LocalDate;
  cell: DayCell | undefined;
  /** Of the square tile. */
  side: number;
  isSplit: boolean;
}

export function DayButton({
  date,
  today,
  cell,
  side,
  isSplit,
}: Props): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const isToday = date === today;
  return (
    <Touchable
      aria-label={[formatDate(date, 'long'), ...describeDay(cell)].join(', ')}
      aria-current={isToday ? 'date' : undefined}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={() => navigation.navigate('Day', { date })}
      style={styles.day}
    >
      <View
        style={[styles.number, isToday && { backgroundColor: colors.accent }]}
      >
        <Text
          variant="captionStrong"
          tone={isToday ? 'onAccent' : 'textSecondary'}
          centered
          maxFontSizeMultiplier={2}
        >
          {formatNumber(dayOf(date))}
        </Text>
      </View>
      <DayTile
        cell={cell}
        isSplit={isSplit}
        isAhead={date > today}
        width={side}
        height={side}
        radius={Math.floor(side / 5)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 2,
    paddingBottom: space.xs,
    borderRadius: radius.control,
    outlineOffset: 0,
  },
  number: {
    minWidth: space.xl,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
});
