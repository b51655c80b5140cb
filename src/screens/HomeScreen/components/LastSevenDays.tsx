import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayTile } from '@/components/DayTile';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { size, space, useTextScale } from '@/theme';
import type { DayCell } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { describeDay } from '@/utils/grid/describeDays';
import { shiftDay } from '@/utils/time/calendar';
import { formatDate } from '@/utils/time/format';

const TILE = { width: 38, height: 38, radius: 7 };

/** Seven names side by side can follow the text size only so far. */
const LARGEST_NAME_SCALE = 1.25;

interface DayProps {
  date: LocalDate;
  isToday: boolean;
  cell: DayCell | undefined;
  isSplit: boolean;
}

/** Opens its day or, if that is empty, adds an entry to it. */
const Day = memo(({ date, isToday, cell, isSplit }: DayProps): ReactNode => {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const scale = Math.min(useTextScale(), LARGEST_NAME_SCALE);
  const name = isToday ? 'Today' : formatDate(date, 'weekday');
  const fullName = isToday ? name : formatDate(date, 'day');
  const facts = cell ? describeDay(cell) : ['add an entry'];

  return (
    <Touchable
      aria-label={[fullName, ...facts].join(', ')}
      onPress={() =>
        cell
          ? navigation.navigate('Day', { date })
          : navigation.navigate('Wheel', { date })
      }
      style={styles.day}
    >
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        tone={isToday ? 'text' : 'textSecondary'}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: 12 * scale, lineHeight: 16 * scale }}
      >
        {name}
      </Text>
      {cell ? (
        <DayTile cell={cell} isSplit={isSplit} {...TILE} />
      ) : (
        <View style={[styles.empty, { backgroundColor: colors.emptyDay }]}>
          <Icon name="plus" size={18} tone="textSecondary" />
        </View>
      )}
    </Touchable>
  );
});

interface Props {
  today: LocalDate;
  cells: DayCell[];
  isSplit: boolean;
}

/** The week that ends today, as large cells. */
export const LastSevenDays = memo(
  ({ today, cells, isSplit }: Props): ReactNode => (
    <View role="group" aria-label="The last seven days" style={styles.week}>
      {[-6, -5, -4, -3, -2, -1, 0].map(days => {
        const date = shiftDay(today, days);
        return (
          <Day
            key={date}
            date={date}
            isToday={days === 0}
            cell={cells.find(cell => cell.date === date)}
            isSplit={isSplit}
          />
        );
      })}
    </View>
  ),
);

const styles = StyleSheet.create({
  // On a narrow screen the days spill into the card's padding, to stay a thumb wide.
  week: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: space.sm,
    marginHorizontal: -5,
  },
  day: {
    flex: 1,
    minWidth: size.touch,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    borderRadius: space.sm,
  },
  empty: {
    width: TILE.width,
    height: TILE.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TILE.radius,
  },
});
