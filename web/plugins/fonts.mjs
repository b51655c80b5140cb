import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);

const ICONS = '@react-native-vector-icons/material-design-icons';
const WEIGHTS = ['Regular', 'SemiBold', 'Bold'];

/**
 * Latin, Greek and Cyrillic, with punctuation. Other scripts use the system's
 * fonts: fetching slices on demand would tell the server what is being written.
 */
const TEXT_RANGES = [
  [0x20, 0x24f],
  [0x300, 0x4ff],
  [0x1e00, 0x1eff],
  [0x2010, 0x203a],
  [0x20a0, 0x20bf],
].flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, i) => first + i),
);

/** The icons whose names stand in quotes somewhere in the source. */
async function iconsNamedIn(folder) {
  const files = (await readdir(folder, { recursive: true })).filter(file =>
    /\.tsx?$/.test(file),
  );
  const sources = await Promise.all(
    files.map(file => readFile(path.join(folder, file), 'utf8')),
  );
  const quoted = new Set(
    sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g),
  );
  const all = require(`${ICONS}/glyphmaps/MaterialDesignIcons.json`);
  return Object.fromEntries(
    Object.entries(all).filter(([name]) => quoted.has(name)),
  );
}

/** Cuts the fonts down to what the app draws, and serves them as `@fonts/<name>.woff2`. */
export function fonts(root) {
  const folder = path.join(root, '.cache/fonts');
  let icons;

  async function cut(source, codePoints) {
    const font = await readFile(require.resolve(source));
    await writeFile(
      path.join(folder, `${path.parse(source).name}.woff2`),
      await subsetFont(font, String.fromCodePoint(...codePoints), {
        targetFormat: 'woff2',
        keepFeatures: ['kern', 'mark', 'mkmk', 'ccmp', 'tnum'],
      }),
    );
  }

  return {
    name: 'huefelt:fonts',
    enforce: 'pre',
    config: () => ({
      resolve: {
        alias: [
          { find: '@fonts', replacement: folder },
          {
            find: /^.*\/MaterialDesignIcons\.ttf$/,
            replacement: path.join(folder, 'MaterialDesignIcons.woff2'),
          },
        ],
      },
    }),
    async buildStart() {
      icons = await iconsNamedIn(path.join(root, 'src'));
      await mkdir(folder, { recursive: true });
      await cut(`${ICONS}/fonts/MaterialDesignIcons.ttf`, Object.values(icons));
      for (const weight of WEIGHTS) {
        await cut(
          `pretendard/dist/public/static/Pretendard-${weight}.otf`,
          TEXT_RANGES,
        );
      }
    },
    async generateBundle() {
      this.emitFile({
        type: 'asset',
        fileName: 'licences/Pretendard.txt',
        source: await readFile(require.resolve('pretendard/dist/LICENSE.txt')),
      });
    },
    load: id =>
      id.endsWith('glyphmaps/MaterialDesignIcons.json')
        ? JSON.stringify(icons)
        : null,
  };
}
