import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { PrimaryId } from '@/types/emotion';
import { primaryOf } from '@/utils/emotions/catalogue';
import { lightPalette } from './palettes';

export type IconName = MaterialDesignIconsIconName;

export interface EmotionLook {
  color: string;
  /** For text and icons on `color`. */
  onColor: string;
  icon: IconName;
}

const { text: dark, onBrand: light } = lightPalette;

const LOOKS: Record<PrimaryId, Omit<EmotionLook, 'color'>> = {
  joy: { icon: 'white-balance-sunny', onColor: dark },
  love: { icon: 'heart', onColor: dark },
  peace: { icon: 'leaf', onColor: dark },
  sadness: { icon: 'water', onColor: dark },
  anger: { icon: 'fire', onColor: light },
  fear: { icon: 'flash', onColor: light },
  disgust: { icon: 'hand-back-right', onColor: dark },
};

/** The look of an emotion at any level, which is its primary's. */
export function lookOf(emotionId: string): EmotionLook {
  const { id, colorHex } = primaryOf(emotionId);
  return { color: colorHex, ...LOOKS[id] };
}

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export function tint(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
