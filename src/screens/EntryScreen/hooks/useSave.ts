import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { JOURNAL_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import type { EntryRoute } from '@/types/navigation';
import {
  toInput,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import { countOf } from '@/utils/time/format';
import type { FormDraft } from './useDraft';
import type { FormExit } from './useExit';
import { useUndoToast } from './useUndoToast';

export interface SaveOptions {
  initial: InitialForm;
  draft: FormDraft;
  exit: FormExit;
  via?: EntryRoute;
}

interface Saving {
  save(values: EntryValues): void;
  isBusy: boolean;
  error: Error | null;
}

/** The key of a form's Save among React Query's mutations. */
export const saveKey = ({ id }: InitialForm): string[] => ['save', id];

/** What the toast says after Save, and after its Undo. */
function toastWords(
  { feelings, note }: EntryValues,
  { isEdit }: InitialForm,
): { text: string; undoneText: string } {
  if (isEdit) {
    return { text: 'Entry saved', undoneText: 'Changes undone' };
  }
  const more = feelings.alsoFeeling.length;
  const others = more > 0 ? `, with ${countOf(more, 'more feeling')}` : '';
  const draft = note.trim() ? '. Your note is kept as a draft.' : '';
  return {
    text: `Entry saved${others}`,
    undoneText: `Entry removed${others}${draft}`,
  };
}

/** Saves, then leaves: an edit for its list, and a new entry for its year on Home. */
export function useSave({
  initial,
  draft,
  exit,
  via = 'wheel',
}: SaveOptions): Saving {
  const { diagnostics, haptics, journal } = useServices();
  const queries = useQueryClient();
  const offerUndo = useUndoToast();
  // A second tap can come before the button is disabled, and would take the first one's Undo.
  const hasStarted = useRef(false);

  const saving = useMutation({
    mutationKey: saveKey(initial),
    async mutationFn(values: EntryValues) {
      const started = Date.now();
      const saved = await draft.replaceWith(() =>
        journal.save(toInput(values, initial)),
      );
      const newRoute = initial.isDraft ? 'draft' : via;
      const route = initial.isEdit ? 'edit' : newRoute;
      diagnostics.time('save', Date.now() - started);
      diagnostics.record({ name: 'entry_saved', route });
      if (!initial.isEdit) {
        // Joins the read that the Save set off, so that Home's first frame shows the entry.
        await queries.refetchQueries(
          { queryKey: [JOURNAL_KEY, 'home'], fetchStatus: 'fetching' },
          { cancelRefetch: false },
        );
      }
      return saved;
    },
    onError: () => (hasStarted.current = false),
  });

  function save(values: EntryValues): void {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    saving.mutate(values, {
      onSuccess({ entry, undo }) {
        haptics.success();
        offerUndo({ ...toastWords(values, initial), undo });
        if (initial.isEdit) {
          exit.close();
        } else {
          exit.showOnHome(entry);
        }
      },
    });
  }

  return {
    save,
    isBusy: saving.isPending || saving.isSuccess,
    error: saving.error,
  };
}
