import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTextScale } from '@/theme';
import type { SummaryRow } from '@/utils/summary/types';
import { Picture } from './Picture';

const COLUMN_WIDTH = 76;

/** A row of a summary's section: a line of words and figures, and what goes under it. */
export function PreviewRow(row: SummaryRow): ReactNode {
  const { badge, label, figures = [], drawing, detail } = row;
  const scale = useTextScale();
  const column = figures.length > 1 && [
    styles.column,
    { width: COLUMN_WIDTH * scale },
  ];
  return (
    <>
      {(label || figures.length > 0) && (
        <View style={styles.line}>
          {badge && <Picture isBadge drawing={badge} />}
          <Text variant={detail ? 'label' : 'small'} style={styles.label}>
            {label}
          </Text>
          <View style={styles.figures}>
            {figures.map((figure, index) => (
              <Text
                key={index}
                variant="small"
                tone="textSecondary"
                style={[styles.figure, column]}
              >
                {figure}
              </Text>
            ))}
          </View>
        </View>
      )}
      {drawing && <Picture drawing={drawing} />}
      {detail && (
        <Text variant="small" tone="textSecondary">
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  figures: { flexDirection: 'row', flexShrink: 1 },
  figure: { flexShrink: 1 },
  column: { textAlign: 'right' },
});
