export const IN_MEMORY = {
  name: 'in-memory',
  settings: { HUEFELT_ENTRY: 'test/inMemory.web.tsx' },
};

/**
 * Vite runs one build of a project at a time, so these are made before the tests
 * start. That leaves the turn to the one build that needs a running collector.
 */
export default async function buildAhead() {
  const { ensureWebBuild } = await import('../../../scripts/lib/webBuild.mjs');
  const { ensureFirefox } = await import('../../../scripts/lib/firefox.mjs');
  ensureFirefox();
  ensureWebBuild();
  ensureWebBuild(IN_MEMORY.name, IN_MEMORY.settings);
}
