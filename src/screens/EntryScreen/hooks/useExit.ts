import { useMemo } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useGoHome } from '@/hooks/useGoHome';
import type { Entry } from '@/types/journal';

/** The ways out of a form that is finished with. The leave guard lets them pass. */
export interface FormExit {
  isLeaving: boolean;
  /** Leaves the form, and the wheel that led to it. */
  close(): void;
  /** Goes to the entry's year on Home. */
  showOnHome(entry: Entry): void;
}

export function useExit(): FormExit {
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  return useMemo<FormExit>(
    () => ({
      isLeaving: false,
      close() {
        this.isLeaving = true;
        if (navigation.getState().routes.at(-2)?.name === 'Wheel') {
          navigation.popToTop();
        } else {
          navigation.goBack();
        }
      },
      showOnHome({ id, localDate }) {
        this.isLeaving = true;
        goHome({ saved: { entryId: id, date: localDate } });
      },
    }),
    [goHome, navigation],
  );
}
