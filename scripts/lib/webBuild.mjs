import { writeFileSync } from 'node:fs';
import { fingerprint, holds, inProject, run } from './project.mjs';

const SOURCES = [
  'src',
  'web',
  'patches',
  'App.tsx',
  'index.web.tsx',
  'vite.config.mjs',
  'package.json',
  'package-lock.json',
  '.env',
];

/**
 * Builds the web app into `dist/<name>`, unless it is up to date, and returns
 * that folder. `settings` are environment variables for the build.
 */
export function ensureWebBuild(name = 'web', settings = {}) {
  const folder = inProject('dist', name);
  const { DIAGNOSTICS_URL, PRIVACY_POLICY_URL, HUEFELT_ENTRY } = {
    ...process.env,
    ...settings,
  };
  const inputs = JSON.stringify([
    fingerprint(
      HUEFELT_ENTRY ? [...SOURCES, HUEFELT_ENTRY.split('/')[0]] : SOURCES,
    ),
    DIAGNOSTICS_URL,
    PRIVACY_POLICY_URL,
    HUEFELT_ENTRY,
  ]);
  const record = inProject(folder, '.inputs');

  if (!holds(record, inputs)) {
    console.error('Building the web app…');
    if (
      !run(`vite build --logLevel warn --outDir "${folder}"`, {
        ...settings,
        NODE_ENV: 'production',
      })
    ) {
      throw new Error('The web build failed.');
    }
    writeFileSync(record, inputs);
  }
  return folder;
}
