import { useState } from 'react';

const DEFAULT_REM = 16;

/** In `rem`, so that text follows the browser's font size. React Native's types know only numbers. */
export function textSize(points: number): number {
  return `${points / DEFAULT_REM}rem` as unknown as number;
}

export function useTextScale(): number {
  const [scale] = useState(
    () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      DEFAULT_REM,
  );
  return scale;
}
