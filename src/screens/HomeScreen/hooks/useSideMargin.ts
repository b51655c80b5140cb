import { useAppWidth } from '@/hooks/useAppWidth';
import { space } from '@/theme';
import { clamp } from '@/utils/grid/cellShapes';

/** A card of this width holds the legend's eight controls in one row. */
export const ROOMY_CARD = 358;

/** At 320 wide, this leaves each of the last seven days a thumb wide. */
const LEAST_MARGIN = 6;

/** The margin at each side of Home's cards, which gives way on a narrow screen. */
export function useSideMargin(): number {
  const spare = Math.floor((useAppWidth() - ROOMY_CARD) / 2);
  return clamp(spare, LEAST_MARGIN, space.lg);
}
