/** A phone app has no page to unload. It goes to the background first, which stores the draft. */
export function useUnloadWarning(_shouldWarn: () => boolean): void {}

/** On a phone the form slides away, and covers the tab bar for as long as a double tap lasts. */
export function ignoreSecondTap(): void {}
