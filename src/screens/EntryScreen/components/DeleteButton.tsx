import { useState, type ReactNode } from 'react';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';

/** The header's Delete, which asks first. */
export function DeleteButton({
  onDelete,
}: {
  onDelete: () => void;
}): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        tone="error"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          danger
          icon="trash-can-outline"
          title="Delete this entry?"
          message="It will be removed from your journal, with its note."
          onCancel={() => setAsking(false)}
          confirm={{
            label: 'Delete',
            onPress() {
              setAsking(false);
              onDelete();
            },
          }}
        />
      )}
    </>
  );
}
