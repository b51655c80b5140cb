import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { needsAttention } from '@/services/backup/status';

const MINUTE = 60_000;

/** How long a backup that is catching up may take before Home mentions it. */
const CATCH_UP_MS = 5000;

/** Whether Home should speak of the backup. It redraws only when the answer changes. */
export function useBackupNeedsAttention(): boolean {
  const { appActivity, backup } = useServices();
  const [isNeeded, setNeeded] = useState(false);

  useEffect(() => {
    let mayCatchUp = true;
    const update = (): void =>
      setNeeded(
        needsAttention(backup.status.getState(), Date.now(), mayCatchUp),
      );
    const catchUp = setTimeout(() => {
      mayCatchUp = false;
      update();
    }, CATCH_UP_MS);
    const clock = setInterval(update, MINUTE);
    const subscriptions = [
      backup.status.subscribe(update),
      appActivity.subscribe(update),
    ];
    update();
    return () => {
      clearTimeout(catchUp);
      clearInterval(clock);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [appActivity, backup]);

  return isNeeded;
}
