import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';

/** Toasts went down with the app, so the screen shows a failure itself. */
export function useShareReport(): UseMutationResult<boolean, Error, void> {
  return useMutation({ mutationFn: useServices().diagnostics.share });
}
