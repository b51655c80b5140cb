import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useServices } from '@/contexts/ServicesContext';
import { useStartRestore } from '@/hooks/useStartRestore';

/** Says on Home that backups wait for a choice. */
export function BackupNotice(): ReactNode {
  const found = useStore(useServices().backup.state, status => status.found);
  const startRestore = useStartRestore();
  return (
    found && (
      <Card testID="backup-notice">
        <Button kind="outline" label="Restore backup" onPress={startRestore} />
      </Card>
    )
  );
}
