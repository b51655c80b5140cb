import type { SecureStore } from '@/types/device';

const PREFIX = 'huefelt.';

/** A page has no keychain. Nothing kept here is a secret. */
export const secureStore: SecureStore = {
  get: async key => localStorage.getItem(PREFIX + key),
  set: async (key, value) => localStorage.setItem(PREFIX + key, value),
  remove: async key => localStorage.removeItem(PREFIX + key),
};
