const DEFAULT_REM = 16;

/** In `rem`, so that text follows the browser's font size. React Native's types know only numbers. */
export function textSize(points: number, maxScale?: number): number {
  const scaled = `${points / DEFAULT_REM}rem`;
  return (maxScale
    ? `min(${scaled}, ${points * maxScale}px)`
    : scaled) as unknown as number;
}

/** Read once, since asking makes the browser work out the whole page's styles. */
const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_REM;

export function useTextScale(): number {
  return TEXT_SCALE;
}
