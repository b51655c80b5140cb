import { createStore } from 'zustand/vanilla';
import type { AppActivity } from '@/types/device';
import type { OutsideRoute } from '@/types/navigation';
import type { Lock } from './lock';

/** What opens the wheel from outside the app: a reminder, the icon's shortcut, a link. */
export interface WheelLinks {
  /** The one that opened the app's window, if any did. */
  initial(): Promise<OutsideRoute | null>;
  /** Hears those that come while the app is running. */
  subscribe(listener: (from: OutsideRoute) => void): void;
}

export interface WheelRequests {
  /** Looks at what opened the window. Android can open a new one on a running app. */
  checkLaunch(): Promise<void>;
  /** Hands over each request once, when the app is in front and unlocked. */
  subscribe(listener: (from: OutsideRoute) => void): () => void;
}

interface Needs {
  appActivity: AppActivity;
  lock: Pick<Lock, 'state'>;
  wheelLinks: WheelLinks;
}

/** Holds a request to open the wheel until the screens can take it. */
export function createWheelRequests({
  appActivity,
  lock,
  wheelLinks,
}: Needs): WheelRequests {
  const waiting = createStore<OutsideRoute | null>(() => null);
  wheelLinks.subscribe(waiting.setState);

  return {
    async checkLaunch() {
      const from = await wheelLinks.initial();
      waiting.setState(earlier => from ?? earlier);
    },

    subscribe(listener) {
      // A request arrives before the app is in front, and only then does the lock come on.
      function offer(): void {
        const from = waiting.getState();
        const { status, isCovered } = lock.state.getState();
        const isInFront = appActivity.current() === 'active';
        if (from && isInFront && status === 'unlocked' && !isCovered) {
          waiting.setState(null);
          listener(from);
        }
      }
      const subscriptions = [waiting, lock.state, appActivity].map(source =>
        source.subscribe(offer),
      );
      offer();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
