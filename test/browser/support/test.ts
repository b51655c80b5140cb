import { test as base, expect } from '@playwright/test';

export { expect };

/**
 * Serves the release build to each test, and fails a test in which the page
 * writes to the console or throws.
 */
export const test = base.extend({
  /** `test.use({ build: { name, settings } })` serves another build. See builds.ts. */
  build: [{}, { option: true, scope: 'worker' }],

  server: [
    async ({ build }, use) => {
      const { serve } = await import('../../../bin/serve.mjs');
      const { ensureWebBuild } =
        await import('../../../scripts/lib/webBuild.mjs');
      const server = await serve(ensureWebBuild(build.name, build.settings), 0);
      await use(server);
      server.close();
    },
    { scope: 'worker', timeout: 600_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** What the console has shown. A test that expects some empties the list. */
  noise: [
    async ({ context }, use) => {
      const noise = [];
      context.on('console', message => noise.push(message.text()));
      context.on('weberror', failure => noise.push(failure.error().stack));
      await use(noise);
      expect(noise, 'the console stays silent').toEqual([]);
    },
    { auto: true },
  ],
});
