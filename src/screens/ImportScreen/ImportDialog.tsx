import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { useImportFlow, useImportState } from '@/hooks/useImportFlow';
import { MergeQuestion } from './components/MergeQuestion';
import { useFollowImport } from './hooks/useFollowImport';

/** The dialog of an import or a restore, over whichever screen is showing. */
export function ImportDialog(): ReactNode {
  const { colors } = useTheme();
  const { cancel } = useImportFlow();
  const { origin, step } = useImportState(state => state);
  useFollowImport();

  if (!step || step.name === 'done') {
    return null;
  }
  if (step.name === 'asking') {
    return <MergeQuestion summary={step.summary} onConfirm={step.confirm} />;
  }
  if (step.name === 'failed') {
    return (
      <Dialog
        danger
        icon="alert-circle-outline"
        title="Nothing was imported"
        cancelLabel="Close"
        onCancel={cancel}
      >
        <Text role="alert" tone="textSecondary" centered>
          {step.message}
        </Text>
      </Dialog>
    );
  }
  const titles = {
    fetching: 'Fetching the backup',
    checking: `Checking the ${origin}`,
    importing: 'Importing',
  };
  return (
    <Dialog icon="tray-arrow-down" title={titles[step.name]} onCancel={cancel}>
      {step.name === 'fetching' ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <ProgressBar fraction={step.progress} />
      )}
    </Dialog>
  );
}
