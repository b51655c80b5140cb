import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import type { HomeStackParams } from '@/types/navigation';

/** Closes whatever covers the tabs, and shows a year or a saved entry on Home. */
export function useGoHome(): (params: HomeStackParams['Year']) => void {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    params => {
      container?.dispatch(
        StackActions.popTo('Tabs', undefined, { merge: true }),
      );
      if (container?.getCurrentRoute()?.name === 'Year') {
        // Params that pass through the tabs would redraw every tab, twice.
        container.replaceParams(params);
      } else {
        container?.navigate('HomeTab', { screen: 'Year', params, pop: true });
      }
    },
    [container],
  );
}
