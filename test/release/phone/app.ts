import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 40_000;

/** Longer than a double tap, which the wheel ignores. */
const BETWEEN_TAPS_MS = 350;

/** Starts a release bundle afresh, and lets `visit` work it. */
export async function openApp(bundle, platform, folder, visit) {
  let app;
  jest.isolateModules(() => {
    app = require('./runtime').startBundle(bundle, platform, folder);
  });

  async function until(find, wanted) {
    const deadline = Date.now() + PATIENCE_MS;
    while (!find()) {
      expect(app.problems).toEqual([]);
      if (Date.now() > deadline) {
        throw new Error(`No ${wanted} among: ${app.texts().join(' | ')}`);
      }
      await sleep(20);
    }
    return find();
  }

  const enabled = view => !view?.props.accessibilityState?.disabled && view;

  try {
    app.openWindow();
    await visit({
      withId: app.withId,
      see: wanted =>
        until(
          () =>
            app.texts().some(text => wanted.test?.(text) ?? wanted === text),
          wanted,
        ),
      async tap(...names) {
        for (const name of names) {
          app.activate(await until(() => enabled(app.named(name)), name));
          await sleep(BETWEEN_TAPS_MS);
        }
      },
    });
    expect(app.problems).toEqual([]);
  } finally {
    app.stop();
  }
}
