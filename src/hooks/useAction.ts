import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useToast } from '@/contexts/ToastContext';
import { explain } from '@/utils/errors';

/** Something that the user asked for. If it fails, a toast says why. */
export function useAction<Input = void, Result = void>(
  run: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const toast = useToast();
  return useMutation({
    mutationFn: (input: Input) => run(input),
    onError: error => toast({ text: explain(error), failed: true }),
  });
}
