import type { ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { LoadFailed } from '@/components/LoadFailed';
import { Sheet } from '@/components/Sheet';
import { EARLIEST_DATE } from '@/constants/limits';
import { useTheme } from '@/contexts/ThemeContext';
import { LARGE_TEXT, space, useTextScale } from '@/theme';
import type { SearchQuery } from '@/types/search';
import type { LocalDate, LocalMonth } from '@/types/time';
import { monthRange, monthsOf, yearOf, yearRange } from '@/utils/time/calendar';
import { formatDate } from '@/utils/time/format';
import { useResultMonths } from '../hooks/useResults';

/** The most letters that fit four abreast. Some languages do not shorten their months. */
const SHORT_NAME = 4;

interface Props {
  query: SearchQuery;
  /** The list runs newest first, so it opens at the last day of a month or a year. */
  onJump: (start: LocalDate | null) => void;
  onClose: () => void;
}

interface YearProps extends Pick<Props, 'onJump'> {
  year: number;
  resultMonths: LocalMonth[];
}

function Year({ year, resultMonths, onJump }: YearProps): ReactNode {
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
        {months.map(month => (
          <Chip
            key={month}
            label={formatDate(month, 'monthShort')}
            aria-label={`${formatDate(month, 'monthShort')} ${year}`}
            disabled={!resultMonths.includes(month)}
            onPress={() => onJump(monthRange(month).to)}
            style={[styles.month, { width: `${Math.floor(100 / columns)}%` }]}
          />
        ))}
      </View>
    </View>
  );
}

/** Offers the years and months that have results. */
export function JumpSheet({ query, onJump, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const months = useResultMonths(query);
  const resultMonths = months.data ?? [];
  const years = [...new Set(resultMonths.map(yearOf))].reverse();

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
              onPress={() => jump(EARLIEST_DATE)}
            />
          </ChipRow>
        }
        ListFooterComponent={
          <>
            {months.isPending && (
              <ActivityIndicator aria-label="Loading" color={colors.accent} />
            )}
            {months.isError && <LoadFailed query={months} />}
          </>
        }
        renderItem={({ item }) => (
          <Year year={item} resultMonths={resultMonths} onJump={jump} />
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
