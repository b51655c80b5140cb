import { darkPalette, lightPalette } from '@/theme/palettes';
import { DISC_SHARE, icon, json, mark, png } from './artwork';

const LAUNCH_POINTS = 120;
const SCALES = [1, 2, 3];

const info = { author: 'xcode', version: 1 };
const appearing = (value: string): object => ({
  appearances: [{ appearance: 'luminosity', value }],
});
const appIcon = (filename: string): object => ({
  filename,
  idiom: 'universal',
  platform: 'ios',
  size: '1024x1024',
});

function colour(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

export const iosFiles = {
  'AppIcon.appiconset/icon.png': png(icon(), 1024, { opaque: true }),
  'AppIcon.appiconset/dark.png': png(mark(DISC_SHARE), 1024),
  'AppIcon.appiconset/tinted.png': png(
    mark(DISC_SHARE, lightPalette.onBrand),
    1024,
  ),
  'AppIcon.appiconset/Contents.json': json({
    images: [
      appIcon('icon.png'),
      { ...appearing('dark'), ...appIcon('dark.png') },
      { ...appearing('tinted'), ...appIcon('tinted.png') },
    ],
    info,
  }),
  ...Object.fromEntries(
    SCALES.map(scale => [
      `LaunchIcon.imageset/icon@${scale}x.png`,
      png(icon({ rounded: true }), LAUNCH_POINTS * scale),
    ]),
  ),
  'LaunchIcon.imageset/Contents.json': json({
    images: SCALES.map(scale => ({
      filename: `icon@${scale}x.png`,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
    info,
  }),
  'LaunchBackground.colorset/Contents.json': json({
    colors: [
      colour(lightPalette.background),
      { ...appearing('dark'), ...colour(darkPalette.background) },
    ],
    info,
  }),
};
