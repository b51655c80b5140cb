import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { FieldError } from '@/components/Field';
import type { TagSummary } from '@/types/journal';
import { explain } from '@/utils/errors';
import { countEntries } from '@/utils/time/format';
import { useTagWrite } from '../hooks/useTagWrite';

interface Props {
  tag: TagSummary;
  onDone: () => void;
  onCancel: () => void;
}

function kept(entryCount: number): string {
  return entryCount === 1
    ? 'The entry itself is kept.'
    : 'The entries themselves are kept.';
}

export function DeleteDialog({ tag, onDone, onCancel }: Props): ReactNode {
  const { id, name, entryCount } = tag;
  const { mutate, isPending, error } = useTagWrite(
    journal => journal.deleteTag(id),
    'Tag deleted',
  );
  return (
    <Dialog
      danger
      icon="trash-can-outline"
      title={`Delete “${name}”?`}
      message={
        entryCount === 0
          ? 'No entry has this tag.'
          : `${countEntries(entryCount)} will lose this tag. ${kept(entryCount)}`
      }
      confirm={{
        label: 'Delete',
        busy: isPending,
        onPress: () => mutate(undefined, { onSuccess: onDone }),
      }}
      onCancel={onCancel}
    >
      <FieldError message={error && explain(error)} />
    </Dialog>
  );
}

export function MergeDialog({
  tag,
  into,
  onDone,
  onCancel,
}: Props & { into: TagSummary }): ReactNode {
  const { id, name, entryCount } = tag;
  const { mutate, isPending, error } = useTagWrite(
    journal => journal.mergeTags(id, into.id),
    'Tags merged',
  );
  const effect =
    entryCount === 0
      ? `No entry has “${name}”, so it will just be removed.`
      : `${countEntries(entryCount)} tagged “${name}” will be tagged “${into.name}” instead. This can't be undone.`;
  return (
    <Dialog
      icon="call-merge"
      title={`Merge into “${into.name}”?`}
      message={`That tag already exists. ${effect}`}
      confirm={{
        label: 'Merge',
        busy: isPending,
        onPress: () => mutate(undefined, { onSuccess: onDone }),
      }}
      onCancel={onCancel}
    >
      <FieldError message={error && explain(error)} />
    </Dialog>
  );
}
