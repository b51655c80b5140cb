import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/SearchField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/theme';
import { nameHolds } from '@/utils/tags/tagList';
import { MixRow } from '../components/FigureRow';
import type { PatternSectionProps } from './types';

interface Props extends Omit<PatternSectionProps, 'period'> {
  onClose: () => void;
}

/** Every tag of the period, the most used first. */
export function AllTagsSheet({ patterns, onOpen, onClose }: Props): ReactNode {
  const [text, setText] = useState('');
  return (
    <Sheet tall title="By tag" onClose={onClose}>
      <View style={styles.head}>
        <SearchField label="Find a tag" value={text} onChangeText={setText} />
      </View>
      <FlatList
        data={patterns.byTag.filter(({ name }) => nameHolds(name, text))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        initialNumToRender={14}
        ListHeaderComponent={
          <MixRow
            label="All entries"
            breakdown={patterns.all}
            onPress={() => onOpen({})}
          />
        }
        ListEmptyComponent={
          <Text tone="textSecondary" centered style={styles.none}>
            No tag of this period has that in its name.
          </Text>
        }
        renderItem={({ item }) => (
          <MixRow
            label={item.name}
            breakdown={item}
            onPress={() => onOpen({ tagIds: [item.id] })}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { padding: space.lg, paddingTop: 0 },
  none: { padding: space.xl },
});
