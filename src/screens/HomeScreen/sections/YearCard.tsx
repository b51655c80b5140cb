import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Card } from '@/components/Card';
import type { HomeJournal } from '@/services/home';
import type { PrimaryId } from '@/types/emotion';
import type { CellView } from '@/utils/grid/cellShapes';
import { cellsByDate } from '@/utils/grid/dayCell';
import { Legend } from '../components/Legend';
import { YearGrid } from '../components/YearGrid';
import { YearNote } from '../components/YearNote';
import type { SavedEntry } from '../hooks/useYearView';

interface Props {
  journal: HomeJournal;
  view: CellView;
  saved: SavedEntry;
  gridRef: Ref<View>;
  onIsolate: (id: PrimaryId | null) => void;
}

/** The year's grid, with its legend. */
export function YearCard({
  journal: { year, today, yearCells, entryCount },
  view,
  saved,
  gridRef,
  onIsolate,
}: Props): ReactNode {
  const byDate = useMemo(() => cellsByDate(yearCells), [yearCells]);
  return (
    <Card style={styles.card}>
      <YearGrid
        ref={gridRef}
        year={year}
        today={today}
        cells={byDate}
        view={view}
        saved={saved}
      />
      <Legend isolated={view.isolated} onIsolate={onIsolate} />
      <YearNote
        year={year}
        cells={yearCells}
        view={view}
        hasEntries={entryCount > 0}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, paddingTop: 10 } });
