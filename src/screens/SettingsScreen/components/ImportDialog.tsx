import type { ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import type { MergeCounts } from '@/services/journal/types';
import { countEntries, countOf, formatNumber } from '@/utils/time/format';
import type { ImportFlow } from '../hooks/useImport';
import { ProgressBar } from './ProgressBar';

function describe({ added, updated, tagsAdded }: MergeCounts): string {
  if (added + updated + tagsAdded === 0) {
    return 'It has nothing that your journal lacks, so nothing will change.';
  }
  const tags = tagsAdded ? `, ${countOf(tagsAdded, 'new tag')}` : '';
  return `${countEntries(added)} to add, ${formatNumber(updated)} to update${tags}. Nothing will be deleted.`;
}

const stayOpen = (): void => {};

/** One dialog that stays open through every step. */
export function ImportDialog({ flow }: { flow: ImportFlow }): ReactNode {
  const { step, close } = flow;
  if (!step) {
    return null;
  }
  switch (step.name) {
    case 'asking':
      return (
        <Dialog
          icon="tray-arrow-down"
          title="Import into your journal?"
          message={describe(step.counts)}
          confirm={{ label: 'Import', onPress: step.confirm }}
          onCancel={close}
        />
      );
    case 'failed':
      return (
        <Dialog
          danger
          icon="alert-circle-outline"
          title="Nothing was imported"
          cancelLabel="Close"
          onCancel={close}
        >
          <Text role="alert" tone="textSecondary" centered>
            {step.message}
          </Text>
        </Dialog>
      );
    default:
      return (
        <Dialog
          icon="tray-arrow-down"
          title={step.name === 'checking' ? 'Checking the file' : 'Importing'}
          cancelLabel={null}
          onCancel={stayOpen}
        >
          <ProgressBar fraction={step.progress} />
        </Dialog>
      );
  }
}
