import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

export function Gate({ children }: PropsWithChildren): ReactNode {
  const { status } = useStore(useServices().storage.state);
  return status === 'open' ? children : null;
}
