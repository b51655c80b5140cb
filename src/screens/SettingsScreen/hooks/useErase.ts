import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';

export function useErase(): UseMutationResult<void, Error, void> {
  const { backup } = useServices();
  const toast = useToast();
  return useAction(async () => {
    await backup.eraseJournal();
    toast({ text: 'Journal erased' });
  });
}
