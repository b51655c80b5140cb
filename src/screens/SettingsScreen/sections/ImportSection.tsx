import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ActionRow, RowGroup } from '@/components/Rows';
import { useJournal } from '@/hooks/useJournal';
import { useStartImport } from '@/hooks/useStartImport';
import {
  describeImport,
  UndoImportDialog,
} from '../components/UndoImportDialog';

const HOW_TO_EXPORT = [
  'Daylio: export your entries as CSV, or save a backup file.',
  'How We Feel: download your data as CSV.',
  'Pixels and Pixy: export your data as JSON.',
  'A spreadsheet: save it as CSV UTF-8.',
].join('\n');

export function ImportSection(): ReactNode {
  const startImport = useStartImport();
  // Counting a large import again after every Save would be felt.
  const lastImport = useJournal('lastImport', [], {
    subscribed: useIsFocused(),
  }).data;
  const [isUndoing, setUndoing] = useState(false);
  return (
    <>
      <RowGroup title="Import">
        <ActionRow
          icon="tray-arrow-down"
          title="Import JSON"
          help="Add an export to this journal"
          onPress={startImport}
        />
        <ActionRow
          icon="application-import"
          title="Import from another app"
          help={HOW_TO_EXPORT}
          onPress={startImport}
        />
        {lastImport && (
          <ActionRow
            icon="undo"
            title="Undo this import"
            help={`Remove ${describeImport(lastImport)}`}
            onPress={() => setUndoing(true)}
          />
        )}
      </RowGroup>
      {isUndoing && lastImport && (
        <UndoImportDialog
          lastImport={lastImport}
          onClose={() => setUndoing(false)}
        />
      )}
    </>
  );
}
