/** Ends a job whose signal has aborted. React Native's signal has no `throwIfAborted`. */
export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Error('Cancelled');
  }
}
