import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { LoadFailed } from '@/components/LoadFailed';
import { Screen, ScreenBody } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useJournal } from '@/hooks/useJournal';
import { space } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { countOf } from '@/utils/time/format';
import { tagsMatching } from '@/utils/tags/tagList';
import type { TagTask } from './components/TagRow';
import { DeleteDialog } from './sections/Confirmations';
import { NameDialog } from './sections/NameDialog';
import { TagList } from './sections/TagList';

const NO_TAGS = {
  title: 'No tags yet',
  help: 'A tag says what was going on: work, family, sleep. Add one here or while you log a feeling.',
};
const NO_MATCH = {
  title: 'No matching tags',
  help: 'Try fewer letters, or make a tag with this name.',
};

type Task = TagTask | { kind: 'create'; tag?: undefined };

export function TagsScreen({ navigation }: ScreenProps<'Tags'>): ReactNode {
  const query = useJournal('tagSummaries', [], { subscribed: useIsFocused() });
  const tags = query.data;
  const [filter, setFilter] = useState('');
  const [task, setTask] = useState<Task>();
  const [newName, setNewName] = useState<string>();
  const shown = useMemo(() => tagsMatching(tags ?? [], filter), [tags, filter]);
  const hasTags = !!tags?.length;

  const create = (): void => setTask({ kind: 'create' });
  const close = (): void => setTask(undefined);
  const showSaved = (name: string): void => {
    close();
    if (task?.kind === 'create') {
      setNewName(name);
    }
    if (tagsMatching([{ name }], filter).length === 0) {
      setFilter(name);
    }
  };

  return (
    <Screen>
      <Header
        title="Tags"
        subtitle={hasTags ? countOf(tags.length, 'tag') : 'Context for entries'}
        onBack={navigation.goBack}
      >
        <Chip selected icon="plus" label="New tag" onPress={create} />
      </Header>
      {(hasTags || filter !== '') && (
        <View style={styles.filter}>
          <SearchField
            label="Filter tags"
            value={filter}
            onChangeText={setFilter}
          />
        </View>
      )}
      {query.isSuccess && shown.length > 0 ? (
        <TagList
          tags={shown}
          filter={filter}
          newName={newName}
          onTask={setTask}
        />
      ) : (
        <ScreenBody>
          {query.isError && <LoadFailed query={query} />}
          {query.isSuccess && (
            <EmptyState icon="tag-outline" {...(hasTags ? NO_MATCH : NO_TAGS)}>
              <Button kind="outline" label="Create a tag" onPress={create} />
            </EmptyState>
          )}
        </ScreenBody>
      )}
      {(task?.kind === 'create' || task?.kind === 'rename') && (
        <NameDialog
          tag={task.tag}
          startingName={task.tag?.name ?? filter}
          tags={tags ?? []}
          onDone={showSaved}
          onCancel={close}
        />
      )}
      {task?.kind === 'delete' && (
        <DeleteDialog tag={task.tag} onDone={close} onCancel={close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
