import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { LoadFailed } from '@/components/LoadFailed';
import { SectionLabel } from '@/components/SectionLabel';
import { Segments } from '@/components/Segments';
import { Text } from '@/components/Text';
import { useShowInSearch } from '@/hooks/useShowInSearch';
import { space } from '@/theme';
import { topLeaves } from '@/utils/patterns/insights';
import { LeafChart } from '../components/LeafChart';
import type { Insights } from '../hooks/useInsights';

const PERIODS = [
  { value: 'recent', label: '30 days' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All time' },
] as const;

export function MostNamed({
  period,
  setPeriod,
  range,
  inPeriod,
}: Insights): ReactNode {
  const showInSearch = useShowInSearch();
  const tallies = topLeaves(inPeriod.data ?? {});
  return (
    <>
      <SectionLabel style={styles.label}>Most named</SectionLabel>
      <Card style={styles.card}>
        <Segments
          label="Period"
          options={PERIODS}
          value={period}
          onChange={setPeriod}
        />
        {inPeriod.isError && <LoadFailed query={inPeriod} />}
        {inPeriod.isSuccess &&
          (tallies.length > 0 ? (
            <LeafChart
              tallies={tallies}
              onOpen={id => showInSearch({ emotionIds: [id], ...range })}
            />
          ) : (
            <Text tone="textSecondary" centered style={styles.nothing}>
              Nothing logged{' '}
              {period === 'year' ? 'this year' : 'in the last 30 days'}. Choose
              “All time” to see the rest.
            </Text>
          ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.sm },
  card: { gap: space.xs },
  nothing: { paddingTop: space.lg, paddingBottom: space.sm },
});
