import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { ActionRow, RowGroup } from '@/components/Rows';
import { useAction } from '@/hooks/useAction';
import { useStorage } from '@/hooks/useStorage';

/** The files that starting afresh left behind. Most journals have none. */
export function KeptFilesSection(): ReactNode {
  const { keptFiles, shareFile, deleteKeptFiles } = useStorage();
  const [isConfirming, setConfirming] = useState(false);
  const share = useAction<string, boolean>(shareFile);
  const remove = useAction(deleteKeptFiles);
  if (keptFiles.length === 0) {
    return null;
  }

  const files = keptFiles.length === 1 ? 'file' : 'files';
  return (
    <>
      <RowGroup title="From before you started afresh">
        {keptFiles.map(name => (
          <ActionRow
            key={name}
            icon="file-alert-outline"
            title={`Share ${name}`}
            help="A journal that could not be read"
            busy={share.isPending && share.variables === name}
            onPress={() => share.mutate(name)}
          />
        ))}
        <ActionRow
          danger
          icon="file-remove-outline"
          title={`Delete the old ${files}`}
          busy={remove.isPending}
          onPress={() => setConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <Dialog
          danger
          icon="file-remove-outline"
          title={`Delete the old ${files}?`}
          message="Any entries that could still be recovered will be gone for good. Your present journal stays as it is."
          confirm={{
            label: 'Delete',
            onPress: () => {
              setConfirming(false);
              remove.mutate();
            },
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}
