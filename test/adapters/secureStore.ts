/** Keeps its `values` in a map. While `failure` is set, every call rejects with it. */
export function createTestSecureStore(initial = {}) {
  const values = new Map(Object.entries(initial));
  const unlessFailing =
    action =>
    async (...args) => {
      if (store.failure) {
        throw store.failure;
      }
      return action(...args);
    };
  const store = {
    values,
    failure: null,
    get: unlessFailing(key => values.get(key) ?? null),
    set: unlessFailing((key, value) => values.set(key, value)),
    remove: unlessFailing(key => values.delete(key)),
  };
  return store;
}
