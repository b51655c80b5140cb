import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { Lock, LockState } from '@/services/lock';

export function useLock(): Lock & LockState {
  const { lock } = useServices();
  return { ...lock, ...useStore(lock.state) };
}
