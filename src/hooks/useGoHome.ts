import {
  NavigationContainerRefContext,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import type { AllParams } from '@/types/navigation';

type Container = NavigationContainerRef<AllParams>;

/** Closes whatever covers the tabs, and shows Home, at a year or a saved entry if one is given. */
export function goHome(container: Container, params?: AllParams['Year']): void {
  container.dispatch(StackActions.popTo('Tabs', undefined, { merge: true }));
  if (container.getCurrentRoute()?.name === 'Year') {
    // Params that pass through the tabs would redraw every tab, twice.
    container.replaceParams(params);
  } else {
    container.navigate('HomeTab', { screen: 'Year', params, pop: true });
  }
}

/** `goHome`, for a component inside the navigation container. */
export function useGoHome(): (params: AllParams['Year']) => void {
  const container = useContext(NavigationContainerRefContext) as Container;
  return useCallback(params => goHome(container, params), [container]);
}
