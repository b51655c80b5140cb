import { AppState, type AppStateStatus } from 'react-native';
import type { AppActivity, Presence } from '@/types/device';

function presenceOf(status: AppStateStatus): Presence {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** In a browser, `AppState` follows the page's visibility. */
export const appActivity: AppActivity = {
  current: () => presenceOf(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(presenceOf(status)),
    );
    return () => subscription.remove();
  },
};
