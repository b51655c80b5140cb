import { type ReactNode, useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { Field } from '@/components/Field';
import { ActionRow, RowGroup } from '@/components/Rows';
import { Text } from '@/components/Text';
import { EraseBackupNote } from '../components/EraseBackupNote';
import { useErase } from '../hooks/useErase';

const WORD = 'ERASE';
const PROMPT = `Type ${WORD} to confirm`;

function EraseDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { mutate, isPending } = useErase();
  const [typed, setTyped] = useState('');
  const isConfirmed = typed.trim().toUpperCase() === WORD;

  function erase(): void {
    if (isConfirmed && !isPending) {
      mutate(undefined, { onSettled: onClose });
    }
  }

  return (
    <Dialog
      danger
      icon="delete-forever-outline"
      title="Erase your journal?"
      message="Every entry, tag and draft on this device will be deleted. This can't be undone."
      confirm={{
        label: 'Erase',
        disabled: !isConfirmed,
        busy: isPending,
        onPress: erase,
      }}
      cancelLabel={isPending ? null : 'Cancel'}
      onCancel={onClose}
    >
      <EraseBackupNote />
      <Text variant="label">{PROMPT}</Text>
      <Field
        label={PROMPT}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={erase}
        blurOnSubmit={false}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Dialog>
  );
}

export function EraseSection(): ReactNode {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <ActionRow
          danger
          icon="delete-forever-outline"
          title="Erase journal"
          help="Delete every entry and tag from this device"
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {isAsking && <EraseDialog onClose={() => setAsking(false)} />}
    </>
  );
}
