import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Entry } from '@/types/journal';
import type { EntryRoute } from '@/types/navigation';
import {
  toInput,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';

/** Saves, then leaves: an edit for its list, and a new entry for its year on Home. */
export function useSave(
  initial: InitialForm,
  via: EntryRoute = 'wheel',
): UseMutationResult<Entry, Error, EntryValues> {
  const { diagnostics, haptics, journal } = useServices();
  const navigation = useAppNavigation();
  const toast = useToast();

  const saving = useMutation({
    async mutationFn(values: EntryValues) {
      const started = Date.now();
      const entry = await journal.saveEntry(toInput(values, initial));
      diagnostics.time('save', Date.now() - started);
      return entry;
    },
  });

  const leave = useEffectEvent(({ id, localDate }: Entry) => {
    const newRoute = initial.isDraft ? 'draft' : via;
    const route = initial.isEdit ? 'edit' : newRoute;
    diagnostics.record({ name: 'entry_saved', route });
    haptics.success();
    toast({ text: 'Entry saved' });
    if (initial.isEdit) {
      navigation.goBack();
    } else {
      const params = { saved: { entryId: id, date: localDate } };
      navigation.popTo('Tabs', {
        screen: 'HomeTab',
        params: { screen: 'Year', params, pop: true },
      });
    }
  });

  // After the render that stops the form from guarding its exits.
  useEffect(() => {
    if (saving.data) {
      leave(saving.data);
    }
  }, [saving.data]);

  return saving;
}
