import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { describeMix, MixBar } from '@/components/MixBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, size, space } from '@/theme';
import type { SearchQuery } from '@/types/search';
import { countEntries } from '@/utils/time/format';
import { useResultSummary } from '../hooks/useResults';
import { MixSheet } from './MixSheet';

interface Props {
  query: SearchQuery;
  /** Beside the title, it is no wider than it must be. */
  inHeader: boolean;
}

/** The count, and a bar of the primaries that opens their figures. */
export function ResultSummary({ query, inHeader }: Props): ReactNode {
  const summary = useResultSummary(query);
  const [isOpen, setOpen] = useState(false);
  const { data } = summary;
  const line = [styles.line, !inHeader && styles.ownLine];

  if (summary.isError) {
    return (
      <View style={line}>
        <Chip
          icon="refresh"
          label="Couldn't count these. Try again"
          onPress={summary.refetch}
        />
      </View>
    );
  }

  return (
    <View aria-busy={summary.isFetching} style={line}>
      <Text
        testID="result-count"
        aria-live="polite"
        variant="label"
        tone="textSecondary"
      >
        {data && countEntries(data.count)}
      </Text>
      {data && data.count > 0 && (
        <Touchable
          aria-label={`Feelings in these entries: ${describeMix(data.mix)}`}
          onPress={() => setOpen(true)}
          style={styles.mix}
        >
          <MixBar mix={data.mix} style={styles.bar} />
          {!inHeader && (
            <Icon name="chevron-right" size={18} tone="textSecondary" />
          )}
        </Touchable>
      )}
      {data && isOpen && <MixSheet {...data} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  ownLine: { paddingHorizontal: space.lg },
  mix: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
  bar: { flex: 1 },
});
