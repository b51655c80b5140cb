import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useShowInSearch } from '@/hooks/useShowInSearch';
import { space } from '@/theme';
import type { LeafCounts } from '@/types/emotion';
import { mostNamed } from '@/utils/patterns/vocabulary';
import { LeafChart } from '../components/LeafChart';
import { NothingCard } from '../components/NothingCard';
import { SectionHeading } from '../components/SectionHeading';
import type { ShownPeriod } from '../hooks/usePeriod';

interface Props {
  period: ShownPeriod;
  counts: LeafCounts;
}

export const MostNamed = memo(({ period, counts }: Props): ReactNode => {
  const showInSearch = useShowInSearch();
  const { items, tieNote } = mostNamed(counts);
  return (
    <>
      <SectionHeading>Most named</SectionHeading>
      {items.length === 0 ? (
        <NothingCard help="Nothing logged in this period." period={period} />
      ) : (
        <Card style={styles.card}>
          <LeafChart
            tallies={items}
            onOpen={id =>
              showInSearch({ ...period.dateFilter, emotionIds: [id] })
            }
          />
          {tieNote && <Text tone="textSecondary">{tieNote}</Text>}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.sm },
});
