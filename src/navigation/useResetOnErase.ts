import {
  CommonActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { AllParams } from '@/types/navigation';

/** Starts the other tabs anew when the journal is erased, so that they keep no search, year or period of it. */
export function useResetOnErase(
  navigation: NavigationContainerRef<AllParams>,
): void {
  const { journal } = useServices();
  useEffect(
    () =>
      journal.subscribe(change => {
        const tabs =
          change === 'erased' && navigation.getRootState()?.routes[0]?.state;
        if (tabs) {
          const routes = tabs.routes.filter((_, index) => index === tabs.index);
          navigation.dispatch({
            ...CommonActions.reset({ routes } as Parameters<
              typeof CommonActions.reset
            >[0]),
            target: tabs.key,
          });
        }
      }),
    [journal, navigation],
  );
}
