import type { ReactNode } from 'react';
import { PLACES, describeDelay, formatMoment } from '@/components/backup/words';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useBackupStatus, useRemedies } from '@/hooks/useBackup';
import { useExport } from '@/hooks/useExport';
import { useSettings } from '@/hooks/useSettings';
import { countEntries } from '@/utils/time/format';
import { useNotBackedUp } from '../hooks/useNotBackedUp';

/** Makes a backup. Where that is off or held up, an export is offered too. */
function BackUpFirst(): ReactNode {
  const { backup } = useServices();
  const { state } = useBackupStatus();
  const remedies = useRemedies();
  const { mutate: setEnabled } = useAction(backup.setEnabled);
  const isOff = state.name === 'off';
  const delay = describeDelay(state);
  return (
    <>
      {delay && (
        <Text role="status" variant="small" centered>
          {delay}
        </Text>
      )}
      {state.name !== 'found' && state.name !== 'stopped' && (
        <Button
          kind="outline"
          label="Back up first"
          busy={state.name === 'running'}
          onPress={isOff ? () => setEnabled(true) : backup.backUpNow}
          {...(state.name === 'failed' && remedies[state.obstacle])}
        />
      )}
      {(isOff || delay) && <ExportFirst />}
    </>
  );
}

function ExportFirst(): ReactNode {
  const { exporting, exportAs } = useExport();
  return (
    <Button
      kind="outline"
      label="Export first"
      busy={exporting !== null}
      onPress={() => exportAs('json')}
    />
  );
}

/** What erasing would lose for good, and the way to keep it. */
export function EraseBackupNote(): ReactNode {
  const { backup } = useServices();
  const { backupEnabled } = useSettings();
  const { own, count, isCertain } = useNotBackedUp();
  const verb = count === 1 ? 'is' : 'are';

  return (
    <>
      {count > 0 && (
        <>
          <Text role="status" variant="strong" tone="error" centered>
            {countEntries(count)} {isCertain ? verb : 'may be'} in no backup.
          </Text>
          <BackUpFirst />
        </>
      )}
      <Text variant="small" tone="textSecondary" centered>
        {backupEnabled && 'Cloud backup will be turned off. '}
        {own && `The last backup was made on ${formatMoment(own.backedUpAt)}. `}
        Any backup is kept: to remove it, {PLACES[backup.place].removal}.
      </Text>
    </>
  );
}
