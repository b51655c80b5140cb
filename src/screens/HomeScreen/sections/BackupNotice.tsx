import { lazy, type ReactNode, Suspense } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useBackupNeedsAttention } from '../hooks/useBackupNeedsAttention';

// Most launches need neither.
const BackupProblemCard = lazy(async () => ({
  default: (await import('../components/BackupProblemCard')).BackupProblemCard,
}));
const RestoreBackupDialog = lazy(async () => ({
  default: (await import('../components/RestoreBackupDialog'))
    .RestoreBackupDialog,
}));

/** What backup has to tell or ask the user on Home. Usually that is nothing. */
export function BackupNotice(): ReactNode {
  const needsAttention = useBackupNeedsAttention();
  const isRestoreOffered = useStore(useServices().backup.isRestoreOffered);
  return (
    <Suspense>
      {needsAttention && <BackupProblemCard />}
      {isRestoreOffered && <RestoreBackupDialog />}
    </Suspense>
  );
}
