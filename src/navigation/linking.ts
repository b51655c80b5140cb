import {
  findFocusedRoute,
  type LinkingOptions,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import type { AllParams } from '@/types/navigation';

const HOME_ROUTES = ['Tabs', 'HomeTab', 'Year'];

/**
 * Gives each screen a step in the browser's history. The address names the kind
 * of screen and nothing else, since history outlives the lock and is often
 * synced; so an address cannot say what was open, and every visit starts at Home.
 */
export const linking: LinkingOptions<AllParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState(state) {
    const name = findFocusedRoute(state)?.name ?? 'Tabs';
    if (name === 'Support') {
      // That someone looked for support is recorded nowhere.
      return '/settings';
    }
    return HOME_ROUTES.includes(name)
      ? '/'
      : `/${name.replace(/Tab$/, '').toLowerCase()}`;
  },
  getStateFromPath: () => ({ routes: [{ name: 'Tabs' }] }),
};
