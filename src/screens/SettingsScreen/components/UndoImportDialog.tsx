import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import type { LastImport } from '@/types/journal';
import { countEntries, countOf, formatDate } from '@/utils/time/format';
import { stampAt, wallDate } from '@/utils/time/stamps';

/** "1,412 entries and 24 tags imported on Jan 9, 2027". */
export function describeImport({
  entryCount,
  tagCount,
  importedAt,
}: LastImport): string {
  const tags = tagCount > 0 ? ` and ${countOf(tagCount, 'tag')}` : '';
  const day = formatDate(wallDate(stampAt(Date.parse(importedAt))), 'short');
  return `${countEntries(entryCount)}${tags} imported on ${day}`;
}

interface Props {
  lastImport: LastImport;
  onClose: () => void;
}

export function UndoImportDialog({ lastImport, onClose }: Props): ReactNode {
  const { journal } = useServices();
  const toast = useToast();
  const { mutate, isPending } = useAction(async () => {
    await journal.undoImport().finally(onClose);
    toast({ text: 'Import undone' });
  });
  return (
    <Dialog
      danger
      icon="undo"
      title="Undo this import?"
      message={`This removes ${describeImport(lastImport)}. What you have edited or used since stays, and so does any entry that the import only updated.`}
      confirm={{ label: 'Undo import', busy: isPending, onPress: mutate }}
      cancelLabel={isPending ? null : 'Cancel'}
      onCancel={onClose}
    />
  );
}
