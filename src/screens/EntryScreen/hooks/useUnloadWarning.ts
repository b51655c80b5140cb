/** A phone app has no page to unload. It goes to the background first, which stores the draft. */
export function useUnloadWarning(_shouldWarn: () => boolean): void {}
