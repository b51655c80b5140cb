import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import type { TagSummary } from '@/types/journal';
import { explain } from '@/utils/errors';
import { tagKey, tagNameProblem } from '@/utils/tags/tagName';
import { useTagWrite } from '../hooks/useTagWrite';
import { MergeDialog } from './Confirmations';

interface Props {
  /** The tag to rename. Without one, the dialog creates a tag. */
  tag?: TagSummary;
  startingName: string;
  tags: TagSummary[];
  onDone: (name: string) => void;
  onCancel: () => void;
}

export function NameDialog({
  tag,
  startingName,
  tags,
  onDone,
  onCancel,
}: Props): ReactNode {
  const [namesake, setNamesake] = useState<TagSummary>();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { name: startingName },
  });
  const { field, fieldState } = useController({
    control,
    name: 'name',
    rules: { validate: name => tagNameProblem(name) ?? true },
  });
  const { mutate, isPending } = useTagWrite(
    (journal, name: string) =>
      tag ? journal.renameTag(tag.id, name) : journal.createTag(name),
    tag ? 'Tag renamed' : 'Tag created',
  );

  // A browser's dialog must first note where the focus was, to give it back.
  useEffect(() => {
    const timer = setTimeout(() => !namesake && setFocus('name'));
    return () => clearTimeout(timer);
  }, [namesake, setFocus]);

  const save = handleSubmit(({ name }) => {
    const holder = tags.find(other => tagKey(other.name) === tagKey(name));
    if (tag && holder && holder.id !== tag.id) {
      setNamesake(holder);
    } else if (!isPending) {
      mutate(name, {
        onSuccess: () => onDone(name.trim()),
        onError: error =>
          setError('name', { message: explain(error) }, { shouldFocus: true }),
      });
    }
  });

  return tag && namesake ? (
    <MergeDialog
      tag={tag}
      into={namesake}
      onDone={() => onDone(namesake.name)}
      onCancel={() => setNamesake(undefined)}
    />
  ) : (
    <Dialog
      icon={tag ? 'pencil-outline' : 'tag-plus-outline'}
      title={tag ? `Rename “${tag.name}”` : 'New tag'}
      message={tag && "To merge it with another tag, give it that tag's name."}
      confirm={{ label: 'Save', busy: isPending, onPress: save }}
      onCancel={onCancel}
    >
      <Field
        ref={field.ref}
        label="Tag name"
        placeholder="Tag name"
        icon="tag-outline"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={() => save()}
        blurOnSubmit={false}
        autoFocus={Platform.OS !== 'web'}
        selectTextOnFocus
        autoCapitalize="none"
        enterKeyHint="done"
      />
    </Dialog>
  );
}
