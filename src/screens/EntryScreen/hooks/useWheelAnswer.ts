import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { AllParams } from '@/types/navigation';
import type { EntryValues } from '@/utils/entry/entryForm';
import {
  withAddedFeeling,
  withChangedFeeling,
  type Feelings,
} from '@/utils/entry/feelings';

/** Moves the wheel's answer out of the route's params and into the form, so that it counts once. */
export function useWheelAnswer(
  { changed, added }: AllParams['Entry'],
  onChange: (feelings: Feelings) => void,
): void {
  const navigation = useAppNavigation();
  const { getValues } = useFormContext<EntryValues>();

  useEffect(() => {
    const feelings = getValues('feelings');
    const answered = changed
      ? withChangedFeeling(feelings, changed)
      : added && withAddedFeeling(feelings, { ...added, id: uuid() });
    if (answered) {
      onChange(answered);
      navigation.setParams({ changed: undefined, added: undefined });
    }
  }, [added, changed, getValues, navigation, onChange]);
}
