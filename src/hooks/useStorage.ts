import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { Storage, StorageState } from '@/services/storage';

export function useStorage(): Omit<Storage, 'db'> & StorageState {
  const { storage } = useServices();
  return { ...storage, ...useStore(storage.state) };
}
