import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import type { TagSummary } from '@/types/journal';
import { TagRow, type TagTask } from '../components/TagRow';

interface Props {
  tags: TagSummary[];
  filter: string;
  /** The name that was just saved, to bring into view. */
  savedName?: string;
  onTask: (task: TagTask) => void;
}

export function TagList({ tags, filter, savedName, onTask }: Props): ReactNode {
  const list = useRef<FlashListRef<TagSummary>>(null);
  const index = tags.findIndex(({ name }) => name === savedName);

  useEffect(() => {
    list.current?.scrollToTop();
  }, [filter]);

  useEffect(() => {
    if (index >= 0) {
      void list.current?.scrollToIndex({ index, viewPosition: 0.4 });
    }
  }, [index]);

  return (
    <FlashList
      ref={list}
      data={tags}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TagRow tag={item} onTask={onTask} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.sm } });
