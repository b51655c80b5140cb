import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useToast } from '@/contexts/ToastContext';
import { explain } from '@/utils/errors';
import { fromPicker, toPicker } from './pickerDates';
import type { SystemPickerProps } from './types';

/** Android's own dialog, open for as long as this is rendered: the lock closes it too. */
export function SystemPicker(props: SystemPickerProps): ReactNode {
  const { mode, onChange, onClose } = props;
  const toast = useToast();

  const pick = useEffectEvent((picked: Date) => {
    onClose();
    onChange(fromPicker(mode, picked));
  });

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPicker(props),
      mode,
      onValueChange: (_, picked) => pick(picked),
      onDismiss: onClose,
      onError(error) {
        onClose();
        toast({ text: explain(error), failed: true });
      },
    }),
  );

  useEffect(() => {
    open();
    return () => {
      // It rejects when the activity has gone, and the dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(() => false);
    };
  }, [mode]);

  return null;
}
