import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { SETTINGS_KEY } from '@/constants/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import type { Settings } from '@/types/settings';
import { useAction } from './useAction';
import { useSettingValue } from './useSettings';

/** One setting, like `useState`. A change shows at once, and goes back if it cannot be stored. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settings } = useServices();
  const client = useQueryClient();
  const stored = useSettingValue(key);
  const [chosen, setChosen] = useState<Settings[Key]>();
  const { mutate } = useAction(async (value: Settings[Key]) => {
    await settings.update({ [key]: value });
    await client.invalidateQueries(
      { queryKey: [SETTINGS_KEY] },
      { cancelRefetch: false },
    );
  });

  return [
    chosen ?? stored,
    value => {
      setChosen(value);
      mutate(value, { onSettled: () => setChosen(undefined) });
    },
  ];
}
