import { usePreventRemove } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import {
  isUnsaved,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import type { FormDraft } from '../hooks/useDraft';
import type { FormExit } from '../hooks/useExit';
import { saveKey } from '../hooks/useSave';
import { DiscardQuestion } from './DiscardQuestion';

interface Props {
  initial: InitialForm;
  draft: FormDraft;
  exit: FormExit;
  isDeleting: boolean;
  /** While it is given, going back calls it and does not leave. */
  onBack?: () => void;
}

/** Asks before any way out of an edited form: Cancel, a back button or a swipe. */
export function LeaveGuard({
  initial,
  draft,
  exit,
  isDeleting,
  onBack,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const [isAsking, setAsking] = useState(false);
  const hasEdits = useWatch({
    compute: (values: EntryValues) => isUnsaved(values, initial),
  });
  // A Save or a Delete under way cannot be discarded, and leaves by itself.
  const isBusy =
    useIsMutating({ mutationKey: saveKey(initial) }) > 0 || isDeleting;

  usePreventRemove(hasEdits || isBusy || !!onBack, ({ data }) => {
    Keyboard.dismiss();
    if (exit.isLeaving) {
      navigation.dispatch(data.action);
    } else if (onBack) {
      onBack();
    } else if (!isBusy) {
      setAsking(true);
    }
  });

  function answer(shouldLeave: boolean): void {
    setAsking(false);
    if (shouldLeave) {
      exit.close();
    }
  }

  return (
    isAsking && (
      <DiscardQuestion
        isEdit={initial.isEdit}
        draft={draft}
        onAnswer={answer}
      />
    )
  );
}
