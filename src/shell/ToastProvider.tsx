import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  ToastContext,
  type ShowToast,
  type ToastMessage,
} from '@/contexts/ToastContext';
import { Toast } from './Toast';

/** Shows one toast at a time: a new one takes the last one's place. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [shown, setShown] = useState<{
    key: number;
    message: ToastMessage;
  } | null>(null);
  const show = useCallback<ShowToast>(
    message => setShown(last => ({ key: (last?.key ?? 0) + 1, message })),
    [],
  );
  const hide = useCallback(() => setShown(null), []);

  return (
    <ToastContext value={show}>
      {children}
      {shown && <Toast key={shown.key} {...shown.message} onDone={hide} />}
    </ToastContext>
  );
}
