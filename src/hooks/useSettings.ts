import { useQuery } from '@tanstack/react-query';
import { SETTINGS_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

/** The stored settings, or the defaults until they are read. */
export function useSettings(): Settings {
  const { settings } = useServices();
  return (
    useQuery({ queryKey: [SETTINGS_KEY], queryFn: settings.read }).data ??
    DEFAULT_SETTINGS
  );
}
