/** Ends the current task, so that a long job leaves the screen responsive. */
export function letScreenDraw(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
