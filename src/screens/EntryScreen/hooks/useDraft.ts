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

export interface FormDraft {
  /** Why the latest edits are not stored, or null. */
  failure: string | null;
  /** Stores any edits now, and resolves to whether they are safe. */
  store(): Promise<boolean>;
  /** Runs a Save, which stores the edits so far in the draft's place. If it fails, they stay a draft. */
  replaceWith<Saved>(save: () => Promise<Saved>): Promise<Saved>;
  /** Removes the draft, and writes no other. */
  discard(): Promise<void>;
}

/** Keeps the form's draft in step with it: while typing, on leaving the foreground and on unmount. */
export function useDraft(
  { getValues, subscribe }: UseFormReturn<EntryValues>,
  initial: InitialForm,
): FormDraft {
  const { appActivity, journal } = useServices();
  const [failure, setFailure] = useState<string | null>(null);
  // How many edits have been made, and how many of them are stored.
  const edits = useRef({ made: 0, stored: 0, isDiscarded: false }).current;

  const store = useCallback(async () => {
    const { made, stored, isDiscarded } = edits;
    if (made === stored || isDiscarded) {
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
    async replaceWith(save) {
      const { made } = edits;
      storeSoon.cancel();
      try {
        const saved = await save();
        edits.stored = made;
        return saved;
      } finally {
        void store();
      }
    },
    discard() {
      edits.isDiscarded = true;
      return journal.discardDraft(initial.id);
    },
  };
}
