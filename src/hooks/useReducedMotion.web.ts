/** Asks the browser directly, which keeps Reanimated out of the launch. */
export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
