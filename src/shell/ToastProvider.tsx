import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ToastContext,
  type ShowToast,
  type ToastMessage,
} from '@/contexts/ToastContext';
import { size, space } from '@/theme';
import { Toast } from './Toast';

/** Shows toasts above the tab bar. A new one replaces those before it, but for any that are to be kept. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const bottom = useSafeAreaInsets().bottom + size.tabBar + 20;
  const [toasts, setToasts] = useState<(ToastMessage & { id: number })[]>([]);
  const lastId = useRef(0);

  const show = useCallback<ShowToast>(message => {
    const added = { ...message, id: ++lastId.current };
    // On top, so that a kept Undo does not move from under a thumb.
    setToasts(shown => [added, ...shown.filter(toast => toast.keep)]);
  }, []);
  const hide = useCallback(
    (id: number) => setToasts(shown => shown.filter(toast => toast.id !== id)),
    [],
  );

  return (
    <ToastContext value={show}>
      {children}
      {toasts.length > 0 && (
        <View style={[styles.stack, { bottom }]}>
          {toasts.map(toast => (
            <Toast key={toast.id} {...toast} onDone={hide} />
          ))}
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
