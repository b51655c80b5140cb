// What backup relies on in every store. Jest runs it against the iCloud stand-in,
// the Drive mock and the cloud in memory, and Chromium against a real folder.

const OWN = 'huefelt-backup-own.json';
const OTHER = 'huefelt-backup-other.json';

/** A store's calls with plain values, so that they can be made from outside a page. */
export const plainCalls = store => ({
  latest: () => store.latest(),
  remove: name => store.remove(name),
  /** A null among the parts makes the content fail there. */
  write: (name, parts) =>
    store.write({
      name,
      async content(append) {
        for (const part of parts) {
          await (part === null
            ? Promise.reject(new Error('broken'))
            : append(part));
        }
      },
    }),
  read: name =>
    store.read(name, async file => {
      const bytes = [
        ...(await file.read(0, 2)),
        ...(await file.read(2, file.size)),
      ];
      return new TextDecoder().decode(new Uint8Array(bytes));
    }),
  obstacle: () =>
    store.latest().then(
      () => null,
      error => error.obstacle,
    ),
});

/**
 * Each case gets the store's `plainCalls`, and a `cloud` that acts behind its back:
 * `put(name, text)` and `delete(name)` as another device would, `names()`, and
 * `lapse()`, which ends the sign-in or the permission.
 */
export const STORE_CONTRACT = {
  async 'lists a written file as it described it, and reads it back whole'({
    store,
    expect,
  }) {
    expect(await store.latest()).toEqual([]);
    const written = await store.write(OWN, ['今日は', ' 😭']);
    expect(written).toEqual({
      name: OWN,
      size: 14,
      savedAt: expect.any(Number),
    });
    expect(await store.latest()).toEqual([written]);
    expect(await store.read(OWN)).toBe('今日は 😭');
    expect(await store.latest()).toEqual([written]);
  },

  async "lists other devices' snapshots, newest first, and no other file"({
    store,
    cloud,
    expect,
  }) {
    const names = [...'caebd'].map(letter => `huefelt-backup-${letter}.json`);
    for (const name of [...names, 'huefelt-2026-03-01.json']) {
      await cloud.put(name, name);
    }
    expect((await store.latest()).map(({ name }) => name)).toEqual(
      [...names].reverse(),
    );
    expect(await store.read(names[0])).toBe(names[0]);
  },

  async 'shows that a file has changed or gone'({ store, cloud, expect }) {
    const written = await store.write(OWN, ['mine']);
    await cloud.put(OWN, 'else');
    expect((await store.latest())[0].savedAt).toBeGreaterThan(written.savedAt);
    expect(await store.read(OWN)).toBe('else');
    await cloud.delete(OWN);
    expect(await store.latest()).toEqual([]);
    await expect(store.read(OWN)).rejects.toBeDefined();
  },

  async 'makes no file of content that fails'({ store, cloud, expect }) {
    await cloud.put(OTHER, 'whole');
    await expect(store.write(OWN, ['half', null])).rejects.toThrow('broken');
    expect(await cloud.names()).toEqual([OTHER]);
  },

  async 'removes one file from the cloud, even one that it never read'({
    store,
    cloud,
    expect,
  }) {
    await cloud.put(OTHER, 'theirs');
    await store.write(OWN, ['mine']);
    await store.remove(OTHER);
    expect(await cloud.names()).toEqual([OWN]);
  },

  async 'names the obstacle, and does not say "none", once access has lapsed'({
    store,
    cloud,
    expect,
  }) {
    await cloud.put(OTHER, 'theirs');
    await cloud.lapse();
    expect(await store.obstacle()).toMatch(
      /^(icloud-off|signed-out|no-access)$/,
    );
  },
};
