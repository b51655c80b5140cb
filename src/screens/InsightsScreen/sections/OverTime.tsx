import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { hasEnoughEntries } from '@/utils/patterns/breakdown';
import { describeRange } from '@/utils/time/describeRange';
import { FamilyKey } from '../components/FamilyKey';
import { MixRow } from '../components/FigureRow';
import { LinkButton } from '../components/LinkButton';
import { NothingCard } from '../components/NothingCard';
import { TimeChart } from '../components/TimeChart';
import { BeforeAndAfter } from './BeforeAndAfter';
import type { PatternSectionProps } from './types';

/** The chart, and the same figures as rows for a keyboard, a screen reader or a closer look. */
function ChartCard({ patterns, onOpen }: PatternSectionProps): ReactNode {
  const [isListed, setListed] = useState(false);
  const { unit, columns } = patterns.overTime;
  return (
    <Card style={styles.card}>
      <TimeChart
        unit={unit}
        columns={columns}
        onOpen={({ range }) => onOpen(range)}
      />
      <FamilyKey />
      <Text variant="small" tone="textSecondary" style={styles.caption}>
        Pleasant entries above the line, hard ones below.
      </Text>
      <LinkButton
        label={isListed ? 'Hide figures' : 'Show figures'}
        aria-expanded={isListed}
        onPress={() => setListed(!isListed)}
      />
      {isListed &&
        columns
          .filter(({ count }) => count > 0)
          .map(column => (
            <MixRow
              key={column.range.from}
              label={describeRange(column.range)}
              breakdown={column}
              onPress={() => onOpen(column.range)}
            />
          ))}
    </Card>
  );
}

export function OverTime(props: PatternSectionProps): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <SectionLabel>Over time</SectionLabel>
        <BeforeAndAfter allTime={props.period.allTime} onOpen={props.onOpen} />
      </View>
      {hasEnoughEntries(props.patterns.all) ? (
        <ChartCard {...props} />
      ) : (
        <NothingCard help="The chart needs five entries in this period." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
  card: { paddingBottom: space.xs },
  caption: { marginTop: space.md },
});
