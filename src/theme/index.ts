export { lookOf, tint, type IconName } from './emotionLook';
export { radius, size, space } from './metrics';
export type { Palette } from './palettes';
export { useTextScale } from './textSize';
export {
  fonts,
  HEADER_MAX_SCALE,
  LARGE_TEXT,
  typography,
  type TextVariant,
} from './typography';
