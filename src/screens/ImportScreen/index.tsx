import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { useImportState } from '@/hooks/useImportFlow';
import type { ScreenProps } from '@/types/navigation';
import { useLeaveImport } from './hooks/useLeaveImport';
import { useMatchOnWheel } from './hooks/useMatchOnWheel';
import { ColumnsStep } from './sections/ColumnsStep';
import { MoodsStep } from './sections/MoodsStep';

/** Another app's file on its way in: a spreadsheet's columns first, and then the moods. */
export function ImportScreen(props: ScreenProps<'Import'>): ReactNode {
  const table = useImportState(state => state.table);
  const matching = useImportState(state => state.matching);
  const chooseOnWheel = useMatchOnWheel(props);
  const { goBack } = props.navigation;
  useLeaveImport(props.navigation);

  return (
    <Screen>
      {matching ? (
        <MoodsStep
          preview={matching.preview}
          onChoose={chooseOnWheel}
          onBack={goBack}
        />
      ) : (
        table && <ColumnsStep table={table} onBack={goBack} />
      )}
    </Screen>
  );
}
