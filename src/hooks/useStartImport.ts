import { useImportFlow } from './useImportFlow';

/** Gives the function that asks for a file, Huefelt's or another app's, and leads through its import. */
export function useStartImport(): () => void {
  return useImportFlow().chooseFile;
}
