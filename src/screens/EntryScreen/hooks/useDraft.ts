import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useThrottledCallback } from 'use-debounce';
import { useServices } from '@/contexts/ServicesContext';
import {
  isUnsaved,
  toInput,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import { explain } from '@/utils/errors';
import { useUnloadWarning } from './useUnloadWarning';

const DRAFT_EVERY_MS = 300;

export interface DraftKeeper {
  /** Why the latest edits are not stored, or null. */
  failure: string | null;
  /** Stores any edits now, and resolves to whether they are safe. */
  store(): Promise<boolean>;
  /** Removes the draft, and writes no other. */
  discard(): Promise<void>;
}

/** Keeps the form's draft in step with it: while typing, on leaving the foreground and on unmount. */
export function useDraft(
  { getValues, subscribe }: UseFormReturn<EntryValues>,
  initial: InitialForm,
): DraftKeeper {
  const { appActivity, journal } = useServices();
  const [failure, setFailure] = useState<string | null>(null);
  const edits = useRef({ made: 0, stored: 0, areWanted: true }).current;

  const store = useCallback(async () => {
    const { made, stored, areWanted } = edits;
    if (made === stored || !areWanted) {
      return true;
    }
    try {
      const values = getValues();
      await (isUnsaved(values, initial)
        ? journal.saveDraft(toInput(values, initial))
        : journal.discardDraft(initial.id));
      edits.stored = made;
      setFailure(null);
      return true;
    } catch (error) {
      setFailure(explain(error));
      return false;
    }
  }, [edits, getValues, journal, initial]);
  const storeSoon = useThrottledCallback(store, DRAFT_EVERY_MS);

  useEffect(() => {
    const subscriptions = [
      appActivity.subscribe(store),
      subscribe({
        formState: { values: true },
        callback() {
          edits.made += 1;
          void storeSoon();
        },
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      void store();
    };
  }, [appActivity, edits, store, storeSoon, subscribe]);

  useUnloadWarning(() => {
    void store();
    return edits.made > edits.stored;
  });

  return {
    failure,
    store,
    discard() {
      edits.areWanted = false;
      return journal.discardDraft(initial.id);
    },
  };
}
