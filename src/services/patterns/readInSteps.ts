import type { Journal } from '@/services/journal/types';
import { letScreenDraw } from '@/services/transfer/letScreenDraw';

/** How long the work may keep the screen waiting. */
const STEP_MS = 30;

/**
 * Runs a long read that awaits `pause` between its steps. If the journal changes
 * meanwhile it runs again, so that its answer is of one moment.
 */
export async function readInSteps<Result>(
  journal: Journal,
  signal: AbortSignal | undefined,
  read: (pause: () => Promise<void>) => Promise<Result>,
): Promise<Result> {
  let stepStart = performance.now();
  async function pause(): Promise<void> {
    if (performance.now() - stepStart > STEP_MS) {
      await letScreenDraw();
      stepStart = performance.now();
    }
    if (signal?.aborted) {
      throw new Error('The read was cancelled');
    }
  }

  let hasChanged = false;
  const unsubscribe = journal.subscribe(change => {
    hasChanged ||= change !== 'draft';
  });
  const result = await read(pause).finally(unsubscribe);
  return hasChanged ? readInSteps(journal, signal, read) : result;
}
