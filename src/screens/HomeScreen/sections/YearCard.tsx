import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/Rows';
import { space } from '@/theme';
import type { DayCell } from '@/types/journal';
import { Legend } from '../components/Legend';
import { YearNote } from '../components/YearNote';
import type { YearView } from '../hooks/useYearView';

interface Props {
  shown: YearView;
  cells: DayCell[] | undefined;
  /** In any year. */
  hasEntries: boolean;
  /** The grid. */
  children: ReactNode;
}

export function YearCard({
  shown: { year, view, isolate, setSplit },
  cells,
  hasEntries,
  children,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {children}
      <Legend isolated={view.isolated} onIsolate={isolate} />
      <YearNote year={year} cells={cells} view={view} hasEntries={hasEntries} />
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
