import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';
import type { PrimaryId } from '@/types/emotion';
import { PRIMARIES, primaryOf } from '@/utils/emotions/catalogue';
import { lightPalette } from './palettes';

export type IconName = MaterialDesignIconsIconName;

export interface EmotionLook {
  color: string;
  /** For text and icons on `color`. */
  onColor: string;
  /** A lighter shade, which is opaque so that it stays vivid on a dark ground. */
  pale: string;
  onPale: string;
  icon: IconName;
}

const { text: dark, onBrand: light } = lightPalette;

const LOOKS: Record<PrimaryId, Pick<EmotionLook, 'icon' | 'onColor'>> = {
  joy: { icon: 'white-balance-sunny', onColor: dark },
  love: { icon: 'heart', onColor: dark },
  peace: { icon: 'leaf', onColor: dark },
  sadness: { icon: 'water', onColor: dark },
  anger: { icon: 'fire', onColor: light },
  fear: { icon: 'flash', onColor: light },
  disgust: { icon: 'hand-back-right', onColor: dark },
};

/** A `#RRGGBB` colour mixed half and half with white. */
function paleOf(color: string): string {
  return color.replace(/\w\w/g, channel =>
    Math.round((parseInt(channel, 16) + 255) / 2).toString(16),
  );
}

const BY_PRIMARY = Object.fromEntries(
  PRIMARIES.map(({ id, colorHex: color }) => [
    id,
    { color, pale: paleOf(color), onPale: dark, ...LOOKS[id] },
  ]),
) as Record<PrimaryId, EmotionLook>;

/** The look of an emotion at any level, which is its primary's. */
export function lookOf(emotionId: string): EmotionLook {
  return BY_PRIMARY[primaryOf(emotionId).id];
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
