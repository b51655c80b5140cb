import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import type { SearchSummary } from '@/services/search';
import { lookOf, radius, space } from '@/theme';
import { emotionOf } from '@/utils/emotions/catalogue';
import { countEntries, formatNumber } from '@/utils/time/format';
import { SheetBody } from '../components/SheetBody';

interface Props extends SearchSummary {
  onClose: () => void;
}

/** The bar over the results, in names and figures. */
export function MixSheet({ count: total, mix, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Sheet title="How it felt" onClose={onClose}>
      <SheetBody hint={`Across the ${countEntries(total)} in this list.`}>
        {mix.map(({ primaryId, count }) => {
          const percent = (100 * count) / total;
          const backgroundColor = lookOf(primaryId).color;
          return (
            <View key={primaryId} accessible style={styles.share}>
              <View style={styles.line}>
                <Text variant="strong">{emotionOf(primaryId).name}</Text>
                <Text tone="textSecondary">
                  {formatNumber(count)} ·{' '}
                  {percent < 1 ? 'under 1' : Math.round(percent)}%
                </Text>
              </View>
              <View style={[styles.bar, { backgroundColor: colors.emptyDay }]}>
                <View
                  style={[
                    styles.bar,
                    { width: `${percent}%`, backgroundColor },
                  ]}
                />
              </View>
            </View>
          );
        })}
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  share: { gap: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  bar: { minWidth: space.sm, height: space.sm, borderRadius: radius.pill },
});
