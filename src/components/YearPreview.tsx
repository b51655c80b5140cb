import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useSettingValue } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';
import type { DayCell } from '@/types/journal';
import { cellsByDate } from '@/utils/grid/dayCell';
import { describeDays } from '@/utils/grid/describeDays';
import { layOutGrid, paintYear } from '@/utils/grid/yearGrid';
import { monthsOf } from '@/utils/time/calendar';
import { formatDate } from '@/utils/time/format';
import { Card } from './Card';
import { Patches } from './Patches';
import { Text } from './Text';

const ROW_HEIGHT = 19;

/** The screen's and the card's margins, and the months' names. */
const USUAL_MARGINS = 84;

interface Props {
  year: number;
  /** The days of that year that have entries. */
  cells: DayCell[];
}

/** A card with a year drawn as Home would draw it, to look at and not to tap. */
export function YearPreview({ year, cells }: Props): ReactNode {
  const today = useToday();
  const view = { isSplit: useSettingValue('splitCells'), isolated: null };
  const [room, onLayout] = useMeasuredWidth(USUAL_MARGINS);
  const layout = layOutGrid(room, ROW_HEIGHT, useWindowDimensions().scale);

  return (
    <Card
      testID="year-preview"
      accessible
      role="img"
      aria-label={`${year} in colour: ${describeDays(cells)}`}
      style={styles.card}
    >
      <Text
        variant="captionStrong"
        tone="textSecondary"
        allowFontScaling={false}
        style={[styles.months, { lineHeight: layout.rowHeight }]}
      >
        {monthsOf(year)
          .map(month => formatDate(month, 'monthShort'))
          .join('\n')}
      </Text>
      <View style={styles.grid} onLayout={onLayout}>
        <Patches
          patches={paintYear(
            { year, today, cells: cellsByDate(cells), view },
            layout,
          )}
          width={layout.width}
          height={layout.height}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 6, padding: space.md },
  months: { fontSize: 11 },
  grid: { flex: 1 },
});
