import { lightPalette } from '@/theme/palettes';
import { displayName } from '../../app.json';
import { description } from '../../package.json';
import { icon, json, mark, png, svg } from './artwork';

const listed = (name: string, pixels: number, purpose: string): object => ({
  src: `/${name}.png`,
  sizes: `${pixels}x${pixels}`,
  type: 'image/png',
  purpose,
});

export const webFiles = {
  'favicon.svg': svg(mark(1)),
  'icon-192.png': png(icon({ rounded: true }), 192),
  'icon-512.png': png(icon({ rounded: true }), 512),
  'icon-maskable.png': png(icon(), 512, { opaque: true }),
  'apple-touch-icon.png': png(icon(), 180, { opaque: true }),
  'manifest.webmanifest': json({
    id: '/',
    name: displayName,
    short_name: displayName,
    description,
    lang: 'en',
    start_url: '/',
    display: 'standalone',
    background_color: lightPalette.background,
    theme_color: lightPalette.header,
    shortcuts: [{ name: 'New entry', url: '/?new-entry' }],
    // A second window could not have the journal, and a reload would close a form.
    launch_handler: { client_mode: 'focus-existing' },
    icons: [
      listed('icon-192', 192, 'any'),
      listed('icon-512', 512, 'any'),
      listed('icon-maskable', 512, 'maskable'),
    ],
  }),
};
