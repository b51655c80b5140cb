import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useAction } from '@/hooks/useAction';
import type { FormDraft } from '../hooks/useDraft';

interface Props {
  isEdit: boolean;
  draft: FormDraft;
  onAnswer: (shouldLeave: boolean) => void;
}

/** Asks whether to discard a form's edits, keep them as a draft or go on editing. */
export function DiscardQuestion({ isEdit, draft, onAnswer }: Props): ReactNode {
  const discarding = useAction(draft.discard);
  const keeping = useAction(draft.store);
  return (
    <Dialog
      danger
      icon="pencil-off-outline"
      title={isEdit ? 'Discard your changes?' : 'Discard this entry?'}
      message={
        isEdit
          ? 'The entry will stay as it was last saved. To finish later, keep a draft on Home.'
          : "It isn't in your journal yet. To finish later, keep a draft on Home."
      }
      cancelLabel="Keep editing"
      onCancel={() => onAnswer(false)}
      confirm={{
        label: 'Discard',
        onPress() {
          discarding.mutate();
          onAnswer(true);
        },
      }}
    >
      <Button
        kind="outline"
        label="Keep as draft"
        onPress={() => keeping.mutate(undefined, { onSuccess: onAnswer })}
      />
    </Dialog>
  );
}
