import { StackActions } from '@react-navigation/native';
import { useAppNavigation } from './useAppNavigation';

/** Goes to Home, from any screen or from beside them, and turns it to a year. */
export function useShowYear(): (year: number) => void {
  const navigation = useAppNavigation();
  return year =>
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'HomeTab',
        params: { screen: 'Year', params: { year }, pop: true },
      }),
    );
}
