import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import {
  isUnsaved,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import type { DraftKeeper } from '../hooks/useDraft';

interface Props {
  initial: InitialForm;
  draft: DraftKeeper;
  /** What going back does for now, in place of leaving. */
  instead?: () => void;
}

/** Asks before any way out of an edited form: Cancel, a back button or a swipe. */
export function LeaveGuard({ initial, draft, instead }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const discarding = useAction(draft.discard);
  const keeping = useAction(draft.store);
  const hasEdits = useWatch({
    compute: (values: EntryValues) => isUnsaved(values, initial),
  });

  usePreventRemove(hasEdits || !!instead, ({ data }) => {
    Keyboard.dismiss();
    if (instead) {
      instead();
    } else {
      setExit(data.action);
    }
  });

  if (!exit) {
    return null;
  }

  const close = (shouldLeave: boolean): void => {
    setExit(null);
    if (shouldLeave) {
      navigation.dispatch(exit);
    }
  };

  return (
    <Dialog
      danger
      icon="pencil-off-outline"
      title={initial.isEdit ? 'Discard your changes?' : 'Discard this entry?'}
      message={
        initial.isEdit
          ? 'The entry will stay as it was last saved. To finish later, keep a draft on Home.'
          : "It isn't in your journal yet. To finish later, keep a draft on Home."
      }
      cancelLabel="Keep editing"
      onCancel={() => close(false)}
      confirm={{
        label: 'Discard',
        onPress() {
          discarding.mutate();
          close(true);
        },
      }}
    >
      <Button
        kind="outline"
        label="Keep as draft"
        onPress={() => keeping.mutate(undefined, { onSuccess: close })}
      />
    </Dialog>
  );
}
