/** A phone's screens slide in and out for as long as a double tap lasts. */
export function useSecondTapGuard(_isShown?: boolean): void {}
