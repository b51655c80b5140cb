import { NativeModules } from 'react-native';

// Each library's own JavaScript runs, over a bridge that answers as its native code does.
const laError = code =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "(null)"`;

let phone;

NativeModules.ReactNativeBiometrics = {
  async isSensorAvailable({ allowDeviceCredentials }) {
    if (phone.sensorError) {
      return { available: false, error: phone.sensorError };
    }
    if (phone.hasBiometrics || (allowDeviceCredentials && phone.hasPasscode)) {
      return { available: true, biometryType: 'Biometrics' };
    }
    const error =
      phone.os === 'ios'
        ? laError(phone.hasPasscode ? -7 : -5)
        : 'BIOMETRIC_ERROR_NONE_ENROLLED';
    return { available: false, error };
  },
  async simplePrompt(options) {
    const { available, error } = await this.isSensorAvailable(options);
    if (!available || phone.user === 'is locked out') {
      throw new Error(error ?? 'Too many attempts. Try again later.');
    }
    return phone.user === 'cancels'
      ? { success: false, error: 'User cancellation' }
      : { success: true };
  },
};

const keychainError = code =>
  Object.assign(new Error('RNEncryptedStorageError'), { code });

NativeModules.RNEncryptedStorage = {
  async getItem(key) {
    if (phone.isKeychainShut) {
      throw keychainError('-25308');
    }
    return phone.keychain.get(key) ?? (phone.os === 'ios' ? undefined : null);
  },
  async setItem(key, value) {
    phone.keychain.set(key, value);
    return value;
  },
  async removeItem(key) {
    if (!phone.keychain.delete(key) && phone.os === 'ios') {
      throw keychainError('-25300');
    }
    return key;
  },
};

const { authenticator } = require('@/services/platform/authenticator');
const { secureStore } = require('@/services/platform/secureStore');

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    phone = { os, hasBiometrics: true, hasPasscode: true, keychain: new Map() };
  });

  test('the lock can be turned on only with biometrics enrolled', async () => {
    expect(await authenticator.obstacle()).toBeNull();
    phone.hasBiometrics = false;
    expect(await authenticator.obstacle()).toMatch('Set up a face');
  });

  test.each([
    [{}, 'verified'],
    [{ user: 'cancels' }, 'cancelled'],
    [{ user: 'is locked out' }, 'failed'],
    [{ hasBiometrics: false }, 'verified'],
    [{ hasBiometrics: false, user: 'cancels' }, 'cancelled'],
    [{ hasBiometrics: false, hasPasscode: false }, 'no-passcode'],
    [{ sensorError: 'BIOMETRIC_ERROR_HW_UNAVAILABLE' }, 'failed'],
    [{ sensorError: laError(-50) }, 'failed'],
  ])('a prompt with %j is %s', async (circumstances, result) => {
    Object.assign(phone, circumstances);
    expect(await authenticator.prompt('unlock')).toBe(result);
  });

  test('a secure value can be set, read and removed twice', async () => {
    await secureStore.set('key', 'value');
    expect(await secureStore.get('key')).toBe('value');
    await secureStore.remove('key');
    await secureStore.remove('key');
    expect(await secureStore.get('key')).toBeNull();
  });

  test('an unreadable store is not mistaken for an empty one', async () => {
    phone.isKeychainShut = true;
    await expect(secureStore.get('key')).rejects.toThrow();
    await expect(secureStore.remove('key')).rejects.toThrow();
  });
});
