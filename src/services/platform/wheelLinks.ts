import { Linking } from 'react-native';
import notifee, { EventType, type Event } from 'react-native-notify-kit';
import type { WheelLinks } from '@/services/wheelRequests';
import type { OutsideRoute } from '@/types/navigation';
import { createSignal } from '@/utils/signal';

/** The link, which the icon's shortcut opens too. Whatever follows it is ignored. */
const NEW_ENTRY_URL = /^huefelt:\/\/new-entry([/?#]|$)/i;

const opened = createSignal<OutsideRoute>();

async function onNotification({ type }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    opened.emit('reminder');
  }
}

/** The library wants its handlers as soon as the bundle runs, in the background too. */
export function listenForReminders(): void {
  notifee.onBackgroundEvent(onNotification);
}

export const wheelLinks: WheelLinks = {
  async initial() {
    const [url, reminder] = await Promise.all([
      Linking.getInitialURL(),
      notifee.getInitialNotification(),
    ]);
    return NEW_ENTRY_URL.test(url ?? '')
      ? 'link'
      : reminder
        ? 'reminder'
        : null;
  },

  subscribe(listener) {
    opened.subscribe(from => {
      listener(from);
      // Until it is read, the library would give this tap as the cause of the next launch.
      void notifee.getInitialNotification();
    });
    notifee.onForegroundEvent(onNotification);
    Linking.addEventListener('url', ({ url }) => {
      if (NEW_ENTRY_URL.test(url)) {
        listener('link');
      }
    });
  },
};
