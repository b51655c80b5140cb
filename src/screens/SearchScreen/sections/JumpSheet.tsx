import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { LARGE_TEXT, space, useTextScale } from '@/theme';
import type { DateRange, LocalDate } from '@/types/time';
import { monthRange, monthsOf, yearOf, yearRange } from '@/utils/time/calendar';
import { formatDate } from '@/utils/time/format';

/** The most letters that fit four abreast. Some languages do not shorten their months. */
const SHORT_NAME = 4;

interface Props {
  /** The days that the list can hold. */
  span: DateRange;
  /** The list runs newest first, so it opens at the last day of a month or a year. */
  onJump: (start: LocalDate | null) => void;
  onClose: () => void;
}

function Year({
  year,
  span,
  onJump,
}: Omit<Props, 'onClose'> & { year: number }): ReactNode {
  const months = monthsOf(year);
  const hasLongNames = months.some(
    month => formatDate(month, 'monthShort').length > SHORT_NAME,
  );
  const columns = useTextScale() > LARGE_TEXT || hasLongNames ? 3 : 4;
  return (
    <View>
      <Button
        kind="text"
        label={String(year)}
        onPress={() => onJump(yearRange(year).to)}
        style={styles.year}
      />
      <View style={styles.months}>
        {months.map(month => {
          const { from, to } = monthRange(month);
          return (
            <Chip
              key={month}
              label={formatDate(month, 'monthShort')}
              aria-label={formatDate(month, 'month')}
              disabled={to < span.from || from > span.to}
              onPress={() => onJump(to)}
              style={[styles.month, { width: `${Math.floor(100 / columns)}%` }]}
            />
          );
        })}
      </View>
    </View>
  );
}

export function JumpSheet({ span, onJump, onClose }: Props): ReactNode {
  const newest = yearOf(span.to);
  const years = Array.from(
    { length: newest - yearOf(span.from) + 1 },
    (_, index) => newest - index,
  );

  function jump(start: LocalDate | null): void {
    onJump(start);
    onClose();
  }

  return (
    <Sheet title="Jump to" onClose={onClose}>
      <FlatList
        data={years}
        keyExtractor={String}
        initialNumToRender={5}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ChipRow>
            <Chip
              icon="arrow-collapse-up"
              label="Newest"
              onPress={() => jump(null)}
            />
            <Chip
              icon="arrow-collapse-down"
              label="Oldest"
              onPress={() => jump(span.from)}
            />
          </ChipRow>
        }
        renderItem={({ item }) => (
          <Year year={item} span={span} onJump={jump} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: 0 },
  year: { alignSelf: 'flex-start', marginStart: -space.sm },
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.xs,
  },
  month: { paddingHorizontal: space.xs },
});
