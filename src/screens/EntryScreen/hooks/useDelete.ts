import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Entry } from '@/types/journal';
import {
  isUnsaved,
  toInput,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import { explain } from '@/utils/errors';

/** Deletes the entry, then leaves. Undo brings it back, with any unsaved edits as its draft. */
export function useDelete(
  initial: InitialForm,
): UseMutationResult<void, Error, EntryValues> {
  const { journal } = useServices();
  const { goBack } = useAppNavigation();
  const toast = useToast();

  function undoOf(entry: Entry, values: EntryValues) {
    const action = {
      label: 'Undo',
      async onPress() {
        try {
          await journal.restoreEntry(entry);
          if (isUnsaved(values, initial)) {
            await journal.saveDraft(toInput(values, initial));
          }
          toast({ text: 'Entry restored' });
        } catch (error) {
          // Nothing else holds the entry now, so Undo stays on offer.
          toast({ text: explain(error), failed: true, action, keep: true });
        }
      },
    };
    return action;
  }

  const deleting = useAction(async (values: EntryValues) => {
    const entry = await journal.deleteEntry(initial.id);
    toast({
      text: 'Entry deleted',
      action: entry ? undoOf(entry, values) : undefined,
      keep: true,
    });
  });

  // After the render that stops the form from guarding its exits.
  useEffect(() => {
    if (deleting.isSuccess) {
      goBack();
    }
  }, [deleting.isSuccess, goBack]);

  return deleting;
}
