import { createContext, useContext } from 'react';

export interface ToastMessage {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
  /** Whether it stays for its whole time, even if another toast comes. */
  keep?: boolean;
}

export type ShowToast = (message: ToastMessage) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const show = useContext(ToastContext);
  if (!show) {
    throw new Error('useToast needs a ToastProvider above it');
  }
  return show;
}
