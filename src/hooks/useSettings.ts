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

/** One stored setting. A change to any other redraws nothing. */
export function useSettingValue<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  const { settings } = useServices();
  const { data } = useQuery({
    queryKey: [SETTINGS_KEY],
    queryFn: settings.read,
    select: stored => stored[key],
  });
  return data === undefined ? DEFAULT_SETTINGS[key] : data;
}
