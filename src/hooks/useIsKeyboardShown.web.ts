/** A browser does not say when its keyboard is up. */
export function useIsKeyboardShown(): boolean {
  return false;
}
