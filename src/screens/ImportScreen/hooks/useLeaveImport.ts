import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useImportFlow, useImportState } from '@/hooks/useImportFlow';
import type { ScreenProps } from '@/types/navigation';

/** Back leads from a table's moods to its columns. Leaving the screen ends the import. */
export function useLeaveImport(
  navigation: ScreenProps<'Import'>['navigation'],
): void {
  const { backToTable, close } = useImportFlow();
  const stepCount = useImportState(
    ({ table, matching }) => Number(!!table) + Number(!!matching),
  );

  usePreventRemove(stepCount === 2, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      backToTable();
    } else {
      navigation.dispatch(action);
      close();
    }
  });

  useEffect(() => {
    // A browser's forward button can open the screen with no file.
    if (stepCount === 0 && navigation.isFocused()) {
      navigation.goBack();
    }
    return stepCount === 1
      ? navigation.addListener('beforeRemove', close)
      : undefined;
  }, [navigation, stepCount, close]);
}
