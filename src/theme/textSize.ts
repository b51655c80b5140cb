import { useWindowDimensions } from 'react-native';

/** A text measure that follows the user's text size. Phones scale text themselves. */
export function textSize(points: number, _maxScale?: number): number {
  return points;
}

/** The user's text size: 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
