export { lookOf, tint, type IconName } from './emotionLook';
export { radius, size, space } from './metrics';
export type { Palette } from './palettes';
export { textSize, useTextScale } from './textSize';
export { fonts, typography, type TextVariant } from './typography';
