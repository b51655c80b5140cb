import { useServices } from '@/contexts/ServicesContext';

/** Gives the function that has Home look for backups and offer them. */
export function useStartRestore(): () => void {
  const { isRestoreOffered } = useServices().backup;
  return () => isRestoreOffered.setState(true);
}
