import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PrimaryBadge } from '@/components/PrimaryBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { LARGE_TEXT, radius, size, space, useTextScale } from '@/theme';
import type { Finding } from '@/types/patterns';
import type { SearchFilters } from '@/types/search';
import { countOn, describeBalance } from '@/utils/patterns/breakdown';
import { filtersOf } from '@/utils/patterns/factors';
import { describeFinding } from '@/utils/patterns/wording';
import { FigureRow } from './FigureRow';

const GROUPS = [
  { group: 'withFactor', tone: 'accent' },
  { group: 'withoutFactor', tone: 'outline' },
] as const;

interface Props {
  finding: Finding;
  onOpen: (filters: Partial<SearchFilters>) => void;
}

/** A finding in words, over its share with the factor and its share without. */
export function FindingCard({ finding, onOpen }: Props): ReactNode {
  const { colors } = useTheme();
  const hasRoom = useTextScale() <= LARGE_TEXT;
  const words = describeFinding(finding);
  const filters = filtersOf(finding);
  return (
    <Card testID="finding" style={styles.card}>
      <Touchable
        aria-label={words.headline}
        accessibilityHint="Shows its entries in Search"
        onPress={() => onOpen(filters.withFactor)}
        style={styles.head}
      >
        {hasRoom && (
          <PrimaryBadge id={finding.leafId} diameter={32} iconSize={18} />
        )}
        <Text variant="title" style={styles.headline}>
          {words.headline}
        </Text>
        {hasRoom && <Icon name="chevron-right" tone="textSecondary" />}
      </Touchable>
      {GROUPS.map(({ group, tone }) => {
        const balance = finding[group];
        const share = countOn(finding.side, balance) / balance.count;
        return (
          <FigureRow
            key={group}
            label={words[group]}
            figure={describeBalance(balance, finding.side)}
            onPress={() => onOpen(filters[group])}
          >
            <View style={[styles.bar, { backgroundColor: colors.emptyDay }]}>
              <View
                style={[
                  styles.bar,
                  { width: `${100 * share}%`, backgroundColor: colors[tone] },
                ]}
              />
            </View>
          </FigureRow>
        );
      })}
      <Text variant="small" tone="textSecondary" style={styles.detail}>
        {words.detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  head: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: space.xs,
    borderRadius: space.sm,
    outlineOffset: 2,
  },
  headline: { flex: 1 },
  bar: { width: '100%', height: 8, borderRadius: radius.pill },
  detail: { marginVertical: space.xs },
});
