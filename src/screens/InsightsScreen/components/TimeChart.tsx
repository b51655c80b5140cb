import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Patches } from '@/components/Patches';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { space, useTextScale } from '@/theme';
import type { Patterns, TimeColumn, TimeUnit } from '@/types/patterns';
import type { LocalDate } from '@/types/time';
import { countOn } from '@/utils/patterns/breakdown';
import { paintTimeChart } from '@/utils/patterns/timeChart';
import { monthIndexOf, yearOf } from '@/utils/time/calendar';
import { describeRange } from '@/utils/time/describeRange';
import { formatDate, formatNumber } from '@/utils/time/format';

const HEIGHT = 160;
const LABEL_HEIGHT = 20;

/** For each unit, a column's label from its first day, and the width that this needs. */
const AXES: Record<TimeUnit, { room: number; label(day: LocalDate): string }> =
  {
    day: { room: 58, label: day => formatDate(day, 'monthDay') },
    month: { room: 26, label: day => formatDate(day, 'monthShort') },
    quarter: {
      room: 62,
      label: day => `Q${Math.floor(monthIndexOf(day) / 3) + 1} ${yearOf(day)}`,
    },
    year: { room: 40, label: day => String(yearOf(day)) },
  };

function describeColumn(column: TimeColumn): string {
  const figures =
    column.count === 0
      ? 'no entries'
      : `${formatNumber(column.pleasant)} pleasant, ${formatNumber(countOn('hard', column))} hard`;
  return `${describeRange(column.range)}: ${figures}.`;
}

type Props = Patterns['overTime'] & { onOpen: (column: TimeColumn) => void };

/** Pleasant entries above a line and hard ones below. A tap opens the column under it. */
export function TimeChart({ unit, columns, onOpen }: Props): ReactNode {
  const { colors } = useTheme();
  const scale = useTextScale();
  const pixelRatio = useWindowDimensions().scale;
  const [width, onLayout] = useMeasuredWidth(2 * (space.lg + space.card));
  const chart = paintTimeChart(columns, { width, height: HEIGHT, pixelRatio });
  const slot = width / columns.length;
  const columnsPerLabel = Math.ceil((AXES[unit].room * scale) / slot);
  const labelWidth = Math.min(width, columnsPerLabel * slot + space.sm);
  const firstLabelled = Math.floor((columnsPerLabel - 1) / 2);

  function openAt(x: number): void {
    const column = columns[Math.floor(x / slot)];
    if (column?.count) {
      onOpen(column);
    }
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Entries by ${unit}. ${columns.map(describeColumn).join(' ')}`}
      testID="time-chart"
      onLayout={onLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => openAt(nativeEvent.locationX)}
      style={[styles.chart, { height: HEIGHT + LABEL_HEIGHT * scale }]}
    >
      <Patches patches={chart.patches} width={width} height={HEIGHT} />
      <View
        style={[
          styles.line,
          { top: chart.lineY, backgroundColor: colors.outline },
        ]}
      />
      {columns.map(({ range }, index) => {
        const left = (index + 0.5) * slot - labelWidth / 2;
        return (
          index % columnsPerLabel === firstLabelled &&
          left + labelWidth <= width + space.card && (
            <Text
              key={range.from}
              variant="caption"
              tone="textSecondary"
              centered
              numberOfLines={1}
              style={[styles.label, { left, width: labelWidth }]}
            >
              {AXES[unit].label(range.from)}
            </Text>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'box-only', cursor: 'pointer' },
  line: { position: 'absolute', width: '100%', height: 1, marginTop: -0.5 },
  label: { position: 'absolute', bottom: 0 },
});
