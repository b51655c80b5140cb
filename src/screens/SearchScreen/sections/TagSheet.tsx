import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { LoadFailed } from '@/components/LoadFailed';
import { SearchField } from '@/components/SearchField';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useJournal } from '@/hooks/useJournal';
import { space } from '@/theme';
import { formatNumber } from '@/utils/time/format';
import { nameHolds } from '@/utils/tags/tagList';
import { CheckRow } from '../components/CheckRow';
import { toggled, type FilterSheetProps } from '../filters';

/** With more tags than this, the sheet keeps its height as the list is narrowed. */
const FEW_TAGS = 6;

const MODES = [
  { value: 'tagIds', label: 'With' },
  { value: 'withoutTagIds', label: 'Without' },
] as const;

type Mode = (typeof MODES)[number]['value'];

const HINTS: Record<Mode, string> = {
  tagIds: 'Shows entries with all of the ones you tick.',
  withoutTagIds: 'Shows entries with none of the ones you tick.',
};

export function TagSheet({
  filters,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const { tagIds, withoutTagIds } = filters;
  const tags = useJournal('tagSummaries', []);
  const [text, setText] = useState('');
  const [mode, setMode] = useState<Mode>(
    withoutTagIds.length > tagIds.length ? 'withoutTagIds' : 'tagIds',
  );
  const tagCount = tags.data?.length ?? 0;
  const shown = tags.data?.filter(({ name }) => nameHolds(name, text));

  // A tag cannot be both wanted and left out.
  const toggle = (id: string): void =>
    onChange({
      tagIds: tagIds.filter(other => other !== id),
      withoutTagIds: withoutTagIds.filter(other => other !== id),
      [mode]: toggled(filters[mode], id),
    });

  // The number of tags decides the sheet's height.
  if (tags.isPending) {
    return null;
  }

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
        extraData={filters[mode]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        initialNumToRender={20}
        ListHeaderComponent={
          tagCount > 0 ? (
            <>
              <Segments
                label="Entries"
                options={MODES}
                value={mode}
                onChange={setMode}
              />
              <Text variant="small" tone="textSecondary" style={styles.hint}>
                {HINTS[mode]}
              </Text>
            </>
          ) : null
        }
        ListEmptyComponent={tags.isSuccess ? none : null}
        ListFooterComponent={tags.isError ? <LoadFailed query={tags} /> : null}
        renderItem={({ item: { id, name, entryCount } }) => (
          <CheckRow
            label={name}
            checked={filters[mode].includes(id)}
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
  hint: { paddingTop: space.sm, paddingBottom: space.xs },
  none: { padding: space.xl },
});
