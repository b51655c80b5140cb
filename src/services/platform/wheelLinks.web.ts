import type { WheelLinks } from '@/services/wheelRequests';

/** The link, which the installed app's shortcut opens too. */
export const NEW_ENTRY_URL = `${location.origin}/?new-entry`;

/** How an installed app that is already open hears of its shortcut. */
interface LaunchQueue {
  setConsumer(consumer: (launch: { targetURL: string }) => void): void;
}

function opensWheel(url: string): boolean {
  return new URL(url).searchParams.has('new-entry');
}

// Read now, as the navigator rewrites the address.
const firstAddress = location.href;

export const wheelLinks: WheelLinks = {
  initial: async () => (opensWheel(firstAddress) ? 'link' : null),

  subscribe(listener) {
    const { launchQueue } = window as { launchQueue?: LaunchQueue };
    launchQueue?.setConsumer(({ targetURL }) => {
      if (opensWheel(targetURL)) {
        listener('link');
      }
    });
  },
};
