import {
  useNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { AllParams, ScreenName } from '@/types/navigation';

interface ContainerProps {
  ref: NavigationContainerRefWithCurrent<AllParams>;
  onReady: () => void;
  onStateChange: () => void;
}

/** A browser counts from the page's start. A phone counts from boot, and says when the app began. */
function sinceLaunch(): number {
  const { rnStartupTiming } = performance as {
    rnStartupTiming?: { startTime?: number };
  };
  return performance.now() - (rnStartupTiming?.startTime ?? 0);
}

/** Navigators are no screens, and that someone looked for support is recorded nowhere. */
function isCounted(name: string): name is Exclude<ScreenName, 'Support'> {
  return !/Tabs?$|^Support$/.test(name);
}

let hasLaunched = false;

/** Props for the navigation container that count the screens opened and time the launch. */
export function useUsageRecording(): ContainerProps {
  const { diagnostics, lock } = useServices();
  const ref = useNavigationContainerRef<AllParams>();
  const shownKey = useRef<string>(undefined);

  const onStateChange = (): void => {
    const route = ref.getCurrentRoute();
    if (route && route.key !== shownKey.current && isCounted(route.name)) {
      shownKey.current = route.key;
      diagnostics.record({
        name: 'screen_opened',
        screen: route.name,
      });
    }
  };

  const onReady = (): void => {
    // Behind the lock, the time would be the user's and not the app's.
    if (!hasLaunched && !lock.state.getState().isEnabled) {
      diagnostics.time('launch', sinceLaunch());
    }
    hasLaunched = true;
    onStateChange();
  };

  return { ref, onReady, onStateChange };
}
