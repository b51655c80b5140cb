import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import type { ImportFlow, ImportState } from '@/services/transfer';

export function useImportFlow(): ImportFlow {
  return useServices().transfer.importFlow;
}

export function useImportState<Part>(
  select: (state: ImportState) => Part,
): Part {
  return useStore(useImportFlow().state, select);
}
