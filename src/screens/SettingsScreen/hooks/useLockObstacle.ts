import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Why the lock cannot be turned on. It asks again on return from the system's settings. */
export function useLockObstacle(): string | null {
  const { lock, appActivity } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['lock-obstacle'],
    queryFn: lock.obstacle,
    staleTime: 0,
  });
  useEffect(
    () =>
      appActivity.subscribe(presence => {
        if (presence === 'active') {
          void refetch();
        }
      }),
    [appActivity, refetch],
  );
  return data ?? null;
}
