export { lookOf, tint, type IconName } from './emotionLook';
export { radius, size, space } from './metrics';
export type { Palette } from './palettes';
export { textSize, useTextScale } from './textSize';
export {
  fonts,
  HEADER_MAX_SCALE,
  typography,
  type TextVariant,
} from './typography';
