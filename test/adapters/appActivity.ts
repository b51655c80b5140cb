import { createSignal } from '@/utils/signal';

/** `moveTo('background')` plays the system. */
export function createTestAppActivity() {
  const moved = createSignal();
  let presence = 'active';
  return {
    current: () => presence,
    subscribe: moved.subscribe,
    moveTo(next) {
      presence = next;
      moved.emit(next);
    },
  };
}
