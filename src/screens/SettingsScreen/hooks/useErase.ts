import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';

export function useErase(): UseMutationResult<void, Error, void> {
  const { erase } = useServices();
  const toast = useToast();
  return useAction(async () => {
    await erase();
    toast({ text: 'Journal erased' });
  });
}
