import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailed } from '@/components/LoadFailed';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useJournal } from '@/hooks/useJournal';
import { space } from '@/theme';
import { formatNumber } from '@/utils/time/format';
import { nameHolds } from '@/utils/tags/tagList';
import { CheckRow } from '../components/CheckRow';
import type { FilterSheetProps } from '../filters';

interface Props extends FilterSheetProps {
  tagCount: number;
}

/** With more tags than this, the sheet keeps its height as the list is narrowed. */
const FEW_TAGS = 6;

export function TagSheet({
  tagCount,
  filters: { tagIds },
  onChange,
  onClose,
}: Props): ReactNode {
  const tags = useJournal('tagSummaries', []);
  const [text, setText] = useState('');
  const shown = tags.data?.filter(({ name }) => nameHolds(name, text));

  const toggle = (id: string): void =>
    onChange({
      tagIds: tagIds.includes(id)
        ? tagIds.filter(other => other !== id)
        : [...tagIds, id],
    });

  const none = text.trim() ? (
    <Text tone="textSecondary" centered style={styles.none}>
      No tag has that in its name.
    </Text>
  ) : (
    <EmptyState
      icon="tag-outline"
      title="No tags yet"
      help="Add tags to your entries, and you can filter by them here."
    />
  );

  return (
    <Sheet tall={tagCount > FEW_TAGS} title="Tags" onClose={onClose}>
      {tagCount > 0 && (
        <View style={styles.head}>
          <SearchField label="Find a tag" value={text} onChangeText={setText} />
        </View>
      )}
      <FlatList
        data={shown}
        extraData={tagIds}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        initialNumToRender={20}
        ListHeaderComponent={
          tagCount > 1 ? (
            <Text variant="small" tone="textSecondary" style={styles.hint}>
              Shows entries with all of the ones you tick.
            </Text>
          ) : null
        }
        ListEmptyComponent={tags.isSuccess ? none : null}
        ListFooterComponent={tags.isError ? <LoadFailed query={tags} /> : null}
        renderItem={({ item: { id, name, entryCount } }) => (
          <CheckRow
            label={name}
            checked={tagIds.includes(id)}
            onPress={() => toggle(id)}
          >
            <Text variant="small" tone="textSecondary">
              {formatNumber(entryCount)}
            </Text>
          </CheckRow>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { padding: space.lg, paddingTop: 0 },
  hint: { paddingVertical: space.xs },
  none: { padding: space.xl },
});
