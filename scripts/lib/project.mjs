import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '../..');

export const inProject = (...parts) => path.resolve(ROOT, ...parts);

/** Runs a command line in the project, showing its output. True if it succeeded. */
export function run(command, env = {}) {
  const PATH =
    inProject('node_modules/.bin') + path.delimiter + process.env.PATH;
  const options = {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PATH, ...env },
  };
  return spawnSync(command, options).status === 0;
}

/** A hash of the files at and under these paths. */
export function fingerprint(paths) {
  const hash = createHash('sha256');
  const add = name => {
    const stats = statSync(inProject(name), { throwIfNoEntry: false });
    if (stats?.isDirectory()) {
      readdirSync(inProject(name))
        .sort()
        .forEach(child => add(`${name}/${child}`));
    } else if (stats) {
      hash.update(name).update(readFileSync(inProject(name)));
    }
  };
  paths.forEach(add);
  return hash.digest('hex');
}

export function holds(file, text) {
  return existsSync(file) && readFileSync(file, 'utf8') === text;
}

export function readJson(file) {
  return JSON.parse(readFileSync(inProject(file), 'utf8'));
}
