import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MixBar } from '@/components/MixBar';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useShowInSearch } from '@/hooks/useShowInSearch';
import { size, space } from '@/theme';
import type { DayCell } from '@/types/journal';
import type { DateRange } from '@/types/time';
import { countLeaves } from '@/utils/grid/describeDays';
import { emotionOf, mixOf } from '@/utils/emotions/catalogue';
import { countEntries } from '@/utils/time/format';

interface Props {
  cells: DayCell[];
  range: DateRange;
}

/** The month's primaries, the commonest first. Each leads to its entries. */
export function MonthMix({ cells, range }: Props): ReactNode {
  const showInSearch = useShowInSearch();
  const mix = mixOf(countLeaves(cells));
  return (
    <Card style={styles.card}>
      <SectionLabel variant="title" tone="text">
        The month's mix
      </SectionLabel>
      <MixBar mix={mix} height={14} style={styles.bar} />
      {mix.map(({ primaryId, count }) => (
        <Touchable
          key={primaryId}
          aria-label={`${emotionOf(primaryId).name}, ${countEntries(count)}`}
          accessibilityHint="Lists them in Search"
          style={styles.row}
          onPress={() => showInSearch({ ...range, emotionIds: [primaryId] })}
        >
          <PrimaryBadge id={primaryId} />
          <View style={styles.words}>
            <Text variant="strong">{emotionOf(primaryId).name}</Text>
            <Text tone="textSecondary">{countEntries(count)}</Text>
          </View>
          <Icon name="chevron-right" tone="textSecondary" />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  bar: { marginTop: space.md, marginBottom: space.sm },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
