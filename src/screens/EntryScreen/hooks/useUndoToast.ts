import { useToast, type ToastMessage } from '@/contexts/ToastContext';
import { explain } from '@/utils/errors';

interface Undoable extends Pick<ToastMessage, 'text' | 'keep'> {
  /** Null if nothing changed. */
  undo: (() => Promise<void>) | null;
  undoneText: string;
}

/** Shows a toast with Undo. If undoing fails, the toast says why and offers it again. */
export function useUndoToast(): (done: Undoable) => void {
  const toast = useToast();
  return ({ text, keep, undo, undoneText }) => {
    const action = {
      label: 'Undo',
      async onPress() {
        try {
          await undo?.();
          toast({ text: undoneText });
        } catch (error) {
          toast({ text: explain(error), failed: true, action, keep });
        }
      },
    };
    toast(undo ? { text, action, keep } : { text });
  };
}
