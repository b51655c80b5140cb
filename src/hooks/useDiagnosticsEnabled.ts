import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

export function useDiagnosticsEnabled(): boolean {
  return useStore(useServices().diagnostics.state, ({ enabled }) => enabled);
}
