import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen, ScreenBody } from '@/components/Screen';

/** Shown while the journal of an earlier release is upgraded. */
export function UpgradeProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <Screen>
      <Header title="Huefelt" subtitle="A new version" icon="book-outline" />
      <ScreenBody>
        <EmptyState
          title="Updating your journal"
          help="This happens once. If Huefelt is closed before the end, nothing is lost, and it begins again next time."
        >
          <ProgressBar fraction={fraction} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
