import { useAppNavigation } from './useAppNavigation';

/** Goes to Home, from any screen, and turns it to a year. */
export function useShowYear(): (year: number) => void {
  const navigation = useAppNavigation();
  return year =>
    navigation.popTo('Tabs', {
      screen: 'HomeTab',
      params: { screen: 'Year', params: { year }, pop: true },
    });
}
