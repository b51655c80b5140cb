import { memo, useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Patches } from '@/components/Patches';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { space, useTextScale } from '@/theme';
import { yearOf } from '@/utils/time/calendar';
import {
  boxOf,
  layOutGrid,
  paintYear,
  type GridLayout,
  type YearPicture,
} from '@/utils/grid/yearGrid';
import type { SavedEntry } from '../hooks/useYearView';
import { DayNumbers, MonthLabels } from './Axes';
import { CellRing } from './CellRing';
import { FillingCell } from './FillingCell';
import { PointerLayer } from './PointerLayer';

const LARGEST_LABEL_SCALE = 2;

/** The screen's and the card's margins, and the month labels. */
const USUAL_MARGINS = 77;

const Cells = memo(function PaintedCells({
  year,
  today,
  cells,
  view,
  ...layout
}: YearPicture & GridLayout): ReactNode {
  return (
    <Patches
      patches={paintYear({ year, today, cells, view }, layout)}
      width={layout.width}
      height={layout.height}
      outlined={view.isolated}
    />
  );
});

/** Twelve rows of up to 31 days, with their labels. */
export function YearGrid({
  saved,
  ref,
  ...picture
}: YearPicture & { saved: SavedEntry; ref: Ref<View> }): ReactNode {
  const { year, today, cells } = picture;
  const [room, onLayout] = useMeasuredWidth(USUAL_MARGINS);
  const scale = Math.min(useTextScale(), LARGEST_LABEL_SCALE);
  const rowHeight = Math.max(24, 16 * scale);
  const pixelRatio = useWindowDimensions().scale;
  const layout = useMemo(
    () => layOutGrid(room, rowHeight, pixelRatio),
    [room, rowHeight, pixelRatio],
  );
  const { width, height } = layout;
  // Centred to a whole point, since an edge between two pixels would blur every stripe.
  const place = {
    width: Math.ceil(width),
    marginEnd: Math.floor((room - width) / 2),
  };

  return (
    <View style={styles.frame}>
      <MonthLabels
        year={year}
        today={today}
        rowHeight={layout.rowHeight}
        scale={scale}
      />
      <View style={styles.room} onLayout={onLayout}>
        <View style={place}>
          <DayNumbers layout={layout} scale={scale} />
          <View
            ref={ref}
            testID="year-grid"
            accessible
            role="img"
            aria-label={`The days of ${year} in colour. Open a month to go through them.`}
            style={{ width, height }}
          >
            <Cells {...picture} {...layout} />
            {yearOf(today) === year && (
              <CellRing
                testID="today-mark"
                box={boxOf(today, layout)}
                thickness={1.5}
              />
            )}
            <PointerLayer
              year={year}
              today={today}
              cells={cells}
              layout={layout}
            />
            {saved && (
              <FillingCell
                key={saved.entryId}
                box={boxOf(saved.date, layout)}
                cell={cells.get(saved.date)}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingEnd: space.sm,
  },
  room: { flex: 1, alignItems: 'flex-end' },
});
