import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/Rows';
import type { Cells } from '@/hooks/useCells';
import { space } from '@/theme';
import type { LocalDate } from '@/types/time';
import { Legend } from '../components/Legend';
import { YearGrid } from '../components/YearGrid';
import { YearNote } from '../components/YearNote';
import type { SavedEntry, YearView } from '../hooks/useYearView';

interface Props {
  shown: YearView;
  cells: Cells;
  today: LocalDate;
  saved: SavedEntry;
  /** In any year. */
  hasEntries: boolean;
}

export function YearCard({
  shown: { year, view, isolate, setSplit },
  cells,
  today,
  saved,
  hasEntries,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <YearGrid
        year={year}
        today={today}
        cells={cells.byDate}
        view={view}
        saved={saved}
      />
      <Legend isolated={view.isolated} onIsolate={isolate} />
      <YearNote
        year={year}
        cells={cells.query.data}
        view={view}
        hasEntries={hasEntries}
      />
      {hasEntries && (
        <View style={styles.footer}>
          <Divider />
          <SwitchRow
            title="Dominant colours only"
            value={!view.isSplit}
            onChange={isOn => setSplit(!isOn)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 10 },
  footer: { paddingHorizontal: space.card },
});
