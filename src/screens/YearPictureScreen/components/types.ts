import type { RefObject } from 'react';
import type { Palette } from '@/theme';
import type { YearPicture } from '@/utils/grid/yearPicture';

export interface PictureViewProps {
  picture: YearPicture;
  /** The picture's own, whatever the app's theme. */
  colors: Palette;
  /** How wide it is shown. It is drawn at its full size all the same. */
  width: number;
  /** Gets the view to capture. */
  ref: RefObject<object | null>;
}
