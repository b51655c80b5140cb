import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { Journal } from '@/services/journal/types';

/** A change made from a dialog. A failure is left for the dialog to show, since it would cover a toast. */
export function useTagWrite<Input = void>(
  write: (journal: Journal, input: Input) => Promise<unknown>,
  doneText: string,
): UseMutationResult<unknown, Error, Input> {
  const { journal } = useServices();
  const toast = useToast();
  return useMutation({
    mutationFn: (input: Input) => write(journal, input),
    onSuccess: () => toast({ text: doneText }),
  });
}
