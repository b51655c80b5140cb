import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/EntryRow';
import { MixBar } from '@/components/MixBar';
import { ScreenBody } from '@/components/Screen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { size, space } from '@/theme';
import type { DayCell, ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';

interface Props {
  date: LocalDate;
  entries: ListedEntry[];
  /** An empty day has none. */
  cell: DayCell | undefined;
  isAhead: boolean;
}

export function DayEntries({ date, entries, cell, isAhead }: Props): ReactNode {
  const navigation = useAppNavigation();
  const add = (
    <Button
      kind={cell ? 'outline' : 'primary'}
      icon="plus"
      label="Add for this day"
      disabled={isAhead}
      onPress={() => navigation.navigate('Wheel', { date })}
    />
  );

  return cell ? (
    <FlatList
      data={entries}
      renderItem={({ item }) => <EntryRow entry={item} />}
      initialNumToRender={16}
      ListHeaderComponent={<MixBar mix={cell.segments} height={size.touch} />}
      ListFooterComponent={add}
      contentContainerStyle={styles.list}
    />
  ) : (
    <ScreenBody>
      <EmptyState
        icon="calendar-blank-outline"
        title="Nothing logged"
        help={
          isAhead
            ? 'This day is still to come.'
            : 'Name a feeling to give this day its colour.'
        }
      >
        {add}
      </EmptyState>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.md },
});
