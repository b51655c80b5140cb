import { createStore } from 'zustand/vanilla';
import type { DiagnosticsService } from '@/services/diagnostics/types';

/** Diagnostics that record nothing. Spy on `record` to see what was reported. */
export function createNoDiagnostics(): DiagnosticsService {
  return {
    state: createStore(() => ({ enabled: false, tallies: [] })),
    destination: null,
    record() {},
    time() {},
    crash() {},
    start() {},
    flush() {},
    clear() {},
    setEnabled: async () => {},
    share: async () => false,
  };
}
