import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { useImportFlow, useImportState } from '@/hooks/useImportFlow';
import type { MergeChoices, MergeSummary } from '@/types/import';
import { changesSomething, describeMerge } from '../mergeWords';
import { ChipChoice } from './ChipChoice';

type Version = 'journal' | 'file';

interface Props {
  summary: MergeSummary;
  onConfirm: (choices: MergeChoices) => void;
}

/** Says what merging an export or a backup would do, and asks. */
export function MergeQuestion({ summary, onConfirm }: Props): ReactNode {
  const { cancel } = useImportFlow();
  const origin = useImportState(state => state.origin);
  const [version, setVersion] = useState<Version>();
  // Confirming a backup that has nothing new lets backing up go on.
  const canConfirm = changesSomething(summary) || origin === 'backup';
  const confirm = {
    label: 'Import',
    disabled: summary.edited > 0 && !version,
    onPress: () =>
      onConfirm({ takeLater: true, takeEdited: version === 'file' }),
  };

  return (
    <Dialog
      icon="tray-arrow-down"
      title={canConfirm ? 'Import into your journal?' : 'Nothing to import'}
      confirm={canConfirm ? confirm : undefined}
      cancelLabel={canConfirm ? 'Cancel' : 'Close'}
      onCancel={cancel}
    >
      {describeMerge(summary, origin).map(paragraph => (
        <Text key={paragraph} tone="textSecondary" centered>
          {paragraph}
        </Text>
      ))}
      {summary.edited > 0 && (
        <ChipChoice<Version>
          centered
          label={`Entries edited in the ${origin}`}
          options={[
            { value: 'journal', label: 'Keep mine' },
            { value: 'file', label: `Use the ${origin}'s` },
          ]}
          value={version}
          onChange={setVersion}
        />
      )}
      {summary.updated > 0 && summary.added > 0 && (
        <Button
          kind="outline"
          label="Add new entries only"
          onPress={() => onConfirm({ takeLater: false, takeEdited: false })}
        />
      )}
    </Dialog>
  );
}
