import { memo, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Patches } from '@/components/Patches';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { space, useTextScale } from '@/theme';
import {
  boxOf,
  createYearPainter,
  layOutGrid,
  type GridLayout,
  type YearContents,
} from '@/utils/grid/yearGrid';
import { yearOf } from '@/utils/time/calendar';
import { useSideMargin } from '../hooks/useSideMargin';
import type { SavedEntry } from '../hooks/useYearView';
import { CellRing } from './CellRing';
import { FillingCell } from './FillingCell';
import { MONTH_LABELS_WIDTH, MonthLabels } from './MonthLabels';
import { PointerLayer } from './PointerLayer';

const LARGEST_LABEL_SCALE = 2;

const Cells = memo(
  ({
    view,
    layout,
    ...days
  }: YearContents & { layout: GridLayout }): ReactNode => {
    const paint = useMemo(
      () => createYearPainter(view, layout),
      [view, layout],
    );
    return (
      <Patches
        patches={paint(days)}
        width={layout.width}
        height={layout.height}
        outlined={view.isolated}
      />
    );
  },
);

/** Twelve rows of up to 31 days, with the months' names. */
export function YearGrid({
  saved,
  ref,
  ...contents
}: YearContents & { saved: SavedEntry; ref: Ref<View> }): ReactNode {
  const { year, today, cells, view } = contents;
  const [room, onLayout] = useMeasuredWidth(
    2 * useSideMargin() + MONTH_LABELS_WIDTH + space.sm,
  );
  const scale = Math.min(useTextScale(), LARGEST_LABEL_SCALE);
  const rowHeight = Math.max(24, 16 * scale);
  const pixelRatio = useWindowDimensions().scale;
  const layout = useMemo(
    () => layOutGrid(room, rowHeight, pixelRatio),
    [room, rowHeight, pixelRatio],
  );
  const { width, height } = layout;
  // Centred to a whole point, since an edge between two pixels would blur every stripe.
  const marginEnd = Math.floor((room - width) / 2) + Math.ceil(width) - width;

  return (
    <View style={styles.frame}>
      <MonthLabels
        year={year}
        today={today}
        rowHeight={layout.rowHeight}
        scale={scale}
      />
      <View style={styles.room} onLayout={onLayout}>
        <View
          ref={ref}
          testID="year-grid"
          accessible
          role="img"
          aria-label={`The days of ${year} in colour. Open a month to go through them.`}
          style={{ width, height, marginEnd }}
        >
          <Cells {...contents} layout={layout} />
          {yearOf(today) === year && (
            <CellRing
              testID="today-mark"
              box={boxOf(today, layout)}
              thickness={1.5}
            />
          )}
          <PointerLayer year={year} layout={layout} />
          {saved && (
            <FillingCell
              key={saved.entryId}
              box={boxOf(saved.date, layout)}
              cell={cells.get(saved.date)}
              isSplit={view.isSplit}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { zIndex: 1, flexDirection: 'row', paddingEnd: space.sm },
  // The names' width may be a fraction, so the grid is placed from the other side.
  room: { flex: 1, alignItems: 'flex-end' },
});
