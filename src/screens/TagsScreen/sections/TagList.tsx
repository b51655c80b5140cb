import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/theme';
import type { TagSummary } from '@/types/journal';
import { TagRow, type TagTask } from '../components/TagRow';

interface Props {
  tags: TagSummary[];
  filter: string;
  /** The tag that was just created goes first, where it is seen. */
  newName?: string;
  onTask: (task: TagTask) => void;
}

/** Its rows are not recycled, so a keyboard and a screen reader meet them in order. */
export function TagList({ tags, filter, newName, onTask }: Props): ReactNode {
  const list = useRef<FlatList<TagSummary>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, newName]);

  return (
    <FlatList
      ref={list}
      data={[
        ...tags.filter(({ name }) => name === newName),
        ...tags.filter(({ name }) => name !== newName),
      ]}
      renderItem={({ item }) => <TagRow tag={item} onTask={onTask} />}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.sm } });
