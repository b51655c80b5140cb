import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');

export const read = file => readFileSync(path.resolve(ROOT, file), 'utf8');

export const manifest = JSON.parse(read('package.json'));

/** Runs a program as a release build would, outside Jest's own environment. */
export const run = (program, args, cwd = ROOT) =>
  promisify(execFile)(program, args, {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
    maxBuffer: Infinity,
  });

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** The font families that the theme names. */
export const FONT_FILES = read('src/theme/typography.ts')
  .match(/Pretendard-\w+/g)
  .map(family => `${family}.otf`);
