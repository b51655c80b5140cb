import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { Entry } from '@/types/journal';
import {
  isUnsaved,
  toInput,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import type { FormExit } from './useExit';
import { useUndoToast } from './useUndoToast';

/** Deletes the entry, then leaves. Undo brings it back, with any unsaved edits as its draft. */
export function useDelete(
  initial: InitialForm,
  exit: FormExit,
): UseMutationResult<void, Error, EntryValues> {
  const { journal } = useServices();
  const offerUndo = useUndoToast();

  async function restore(entry: Entry, values: EntryValues): Promise<void> {
    await journal.restoreEntry(entry);
    if (isUnsaved(values, initial)) {
      await journal.saveDraft(toInput(values, initial));
    }
  }

  const deleting = useAction(async (values: EntryValues) => {
    const entry = await journal.deleteEntry(initial.id);
    offerUndo({
      text: 'Entry deleted',
      undoneText: 'Entry restored',
      undo: entry && (() => restore(entry, values)),
      // Nothing else holds the entry.
      keep: true,
    });
  });

  useEffect(() => {
    if (deleting.isSuccess) {
      exit.close();
    }
  }, [deleting.isSuccess, exit]);

  return deleting;
}
