import type { Haptics } from '@/types/device';

/** Safari has no vibration, and Chrome complains if it comes before the first tap. */
function vibrate(pattern: number[]): void {
  if (navigator.userActivation?.hasBeenActive) {
    navigator.vibrate?.(pattern);
  }
}

export const haptics: Haptics = {
  selection: () => vibrate([8]),
  success: () => vibrate([12, 60, 18]),
};
