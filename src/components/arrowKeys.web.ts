import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** Props for a group whose radios or tabs take the arrow keys. A radio is chosen as it is reached. */
export function arrowKeyProps(role: 'radio' | 'tab'): object {
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      const step = STEPS[event.key];
      // With a modifier, an arrow is the browser's own back or forward.
      if (!step || event.altKey || event.metaKey) {
        return;
      }
      event.preventDefault();
      const controls = [
        ...event.currentTarget.querySelectorAll<HTMLElement>(
          `[role=${role}]:not([aria-disabled=true])`,
        ),
      ];
      const place = controls.indexOf(event.target as HTMLElement);
      const next = controls.at((place + step) % controls.length);
      next?.focus();
      if (role === 'radio') {
        next?.click();
      }
    },
  };
}
