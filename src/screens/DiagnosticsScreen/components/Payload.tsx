import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { writeReport } from '@/services/diagnostics/otlp';
import type { Tally } from '@/services/diagnostics/types';
import { radius, space } from '@/theme';

/** Each record is a text of its own, since iOS leaves a very tall one blank. */
export function Payload({ tallies }: { tallies: Tally[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      testID="report-payload"
      style={[styles.box, { backgroundColor: colors.surface }]}
    >
      {writeReport(tallies)
        .split('\n')
        .map((line, index) => (
          <Text key={index} selectable variant="caption" style={styles.code}>
            {line}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.sm,
    padding: space.md,
    marginBottom: space.md,
    borderRadius: radius.control,
  },
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
