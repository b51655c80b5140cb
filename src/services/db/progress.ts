import type { OnProgress } from './types';

/** The listener for one step of a job, which takes the whole from `start` to `end`. */
export function stepOf(
  onProgress: OnProgress | undefined,
  start: number,
  end: number,
): OnProgress {
  return done => onProgress?.(start * (1 - done) + end * done);
}
