import { useState } from 'react';

const DEFAULT_REM = 16;

/** In `rem`, so that text follows the browser's font size. React Native's types know only numbers. */
export function textSize(points: number, maxScale?: number): number {
  const scaled = `${points / DEFAULT_REM}rem`;
  return (maxScale
    ? `min(${scaled}, ${points * maxScale}px)`
    : scaled) as unknown as number;
}

export function useTextScale(): number {
  const [scale] = useState(
    () =>
      parseFloat(getComputedStyle(document.documentElement).fontSize) /
      DEFAULT_REM,
  );
  return scale;
}
