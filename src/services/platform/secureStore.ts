import EncryptedStorage from 'react-native-encrypted-storage';
import type { SecureStore } from '@/types/device';

export const secureStore: SecureStore = {
  // For a missing key iOS answers `undefined`.
  get: async key => (await EncryptedStorage.getItem(key)) ?? null,

  async set(key, value) {
    await EncryptedStorage.setItem(key, value);
  },

  async remove(key) {
    // Removing a missing key rejects on iOS.
    if ((await secureStore.get(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
