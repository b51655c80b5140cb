import { useAppNavigation } from './useAppNavigation';

/** Gives the function that leads to restoring a backup. */
export function useStartRestore(): () => void {
  const navigation = useAppNavigation();
  return () =>
    navigation.navigate('SettingsTab', { screen: 'Settings', pop: true });
}
