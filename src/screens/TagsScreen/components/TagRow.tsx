import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { describeMix, MixBar } from '@/components/MixBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useShowInSearch } from '@/hooks/useShowInSearch';
import { radius, space, useTextScale } from '@/theme';
import type { TagSummary } from '@/types/journal';
import { countEntries, formatDate } from '@/utils/time/format';

const LEAST_TEXT_WIDTH = 170;

export type TagTask = { kind: 'rename' | 'delete'; tag: TagSummary };

interface Props {
  tag: TagSummary;
  onTask: (task: TagTask) => void;
}

function usageOf({ entryCount, lastUsedOn }: TagSummary): string[] {
  return lastUsedOn
    ? [countEntries(entryCount), `Last used ${formatDate(lastUsedOn, 'short')}`]
    : ['No entries'];
}

export const TagRow = memo(({ tag, onTask }: Props): ReactNode => {
  const showInSearch = useShowInSearch();
  const flexBasis = LEAST_TEXT_WIDTH * useTextScale();
  const { id, name, mix } = tag;
  const usage = usageOf(tag);
  return (
    <Card testID="tag-row" style={styles.card}>
      <Touchable
        aria-label={[name, ...usage, describeMix(mix)]
          .filter(Boolean)
          .join(', ')}
        accessibilityHint="Shows its entries in Search"
        onPress={() => showInSearch({ tagIds: [id] })}
        style={[styles.summary, { flexBasis }]}
      >
        <Text variant="title" style={styles.name}>
          {name}
        </Text>
        <View style={styles.usage}>
          {usage.map(fact => (
            <Text key={fact} variant="small" tone="textSecondary">
              {fact}
            </Text>
          ))}
        </View>
        <View aria-hidden>
          <MixBar mix={mix} height={6} style={styles.mix} />
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton
          icon="pencil-outline"
          tone="textSecondary"
          label={`Rename ${name}`}
          onPress={() => onTask({ kind: 'rename', tag })}
        />
        <IconButton
          icon="trash-can-outline"
          tone="textSecondary"
          label={`Delete ${name}`}
          onPress={() => onTask({ kind: 'delete', tag })}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    padding: 0,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.md,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderRadius: radius.card,
  },
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  usage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  mix: { marginTop: space.sm, marginBottom: 2 },
  actions: { flexDirection: 'row', marginEnd: space.xs },
});
