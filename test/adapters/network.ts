import { createSignal } from '@/utils/signal';

/** `setOnline(false)` plays the system. */
export function createTestNetwork() {
  const returned = createSignal<void>();
  let online = true;
  return {
    isOnline: async () => online,
    onOnline: returned.subscribe,
    setOnline(next) {
      online = next;
      if (next) {
        returned.emit();
      }
    },
  };
}
