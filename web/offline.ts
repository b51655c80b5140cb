import { Workbox } from 'workbox-window';
import type { Storage } from '@/services/storage';

/** Resolves to whether this tab, and not another, has the journal. */
function holdsJournal({ state }: Storage): Promise<boolean> {
  return new Promise(resolve => {
    const stop = state.subscribe(({ status }) => {
      stop();
      resolve(status !== 'elsewhere');
    });
  });
}

/**
 * Keeps the app's files for use offline. A new version downloads in the
 * background and takes over at the start of the next visit, so the page never
 * reloads under someone who is writing, in this tab or another.
 */
export function workOffline(storage: Storage): void {
  const isOurs = holdsJournal(storage);
  // The address that was asked for, which may be the link to the wheel.
  const { href } = location;
  const worker = new Workbox('/sw.js');
  worker.addEventListener('waiting', async ({ wasWaitingBeforeRegister }) => {
    if (wasWaitingBeforeRegister && (await isOurs)) {
      worker.addEventListener('controlling', () => location.replace(href));
      worker.messageSkipWaiting();
    }
  });
  // Where the browser allows no service worker, the app still runs online.
  void Promise.allSettled([worker.register({ immediate: true })]);
}
