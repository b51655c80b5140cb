import type { Authenticator, PromptResult } from '@/services/lock';
import { secureStore } from './secureStore.web';

const CREDENTIAL_KEY = 'lockCredential';

// In a response's authenticator data.
const FLAGS_OFFSET = 32;
const USER_VERIFIED = 0b100;

// WebAuthn takes a host's name, never its number.
const IP_ADDRESS = /^[\d.]+$|^\[/;

const challenge = (): BufferSource =>
  crypto.getRandomValues(new Uint8Array(32));

function isUserVerified(authenticatorData: ArrayBuffer): boolean {
  const flags = new DataView(authenticatorData).getUint8(FLAGS_OFFSET);
  // eslint-disable-next-line no-bitwise
  return (flags & USER_VERIFIED) !== 0;
}

async function enrol(): Promise<boolean> {
  const { rawId, response } = (await navigator.credentials.create({
    publicKey: {
      challenge: challenge(),
      rp: { name: 'Huefelt' },
      // The same id each time, so that a new passkey replaces the last.
      user: {
        id: new TextEncoder().encode(`huefelt:${location.port}`),
        name: 'Huefelt journal',
        displayName: 'Huefelt journal',
      },
      // ES256 and RS256.
      pubKeyCredParams: [-7, -257].map(alg => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  })) as PublicKeyCredential & { response: AuthenticatorAttestationResponse };
  if (!isUserVerified(response.getAuthenticatorData())) {
    return false;
  }
  // If the id cannot be kept, the next prompt enrols again.
  await secureStore
    .set(CREDENTIAL_KEY, JSON.stringify([...new Uint8Array(rawId)]))
    .catch(() => {});
  return true;
}

async function recognise(storedId: string): Promise<boolean> {
  const { response } = (await navigator.credentials.get({
    publicKey: {
      challenge: challenge(),
      allowCredentials: [
        {
          type: 'public-key',
          id: new Uint8Array(JSON.parse(storedId)),
          transports: ['internal'],
        },
      ],
      userVerification: 'required',
    },
  })) as PublicKeyCredential & { response: AuthenticatorAssertionResponse };
  return isUserVerified(response.authenticatorData);
}

function resultOf(check: Promise<boolean>): Promise<PromptResult> {
  return check.then(
    isVerified => (isVerified ? 'verified' : 'failed'),
    (error: Error) =>
      error.name === 'NotAllowedError' ? 'cancelled' : 'failed',
  );
}

async function obstacle(): Promise<string | null> {
  if (IP_ADDRESS.test(location.hostname)) {
    return 'The lock needs an address with a name, such as localhost.';
  }
  const isAvailable =
    'PublicKeyCredential' in window &&
    (await PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable().catch(
      () => false,
    ));
  return isAvailable
    ? null
    : 'Set up a face, fingerprint or screen lock on this device first.';
}

export const authenticator: Authenticator = {
  obstacle,

  async prompt(purpose) {
    // A browser cannot say that a device has no passcode, so this stays shut.
    if (await obstacle()) {
      return 'unavailable';
    }
    const storedId = await secureStore.get(CREDENTIAL_KEY).catch(() => null);
    if (purpose === 'turn-on' || storedId === null) {
      return resultOf(enrol());
    }
    // A lost credential looks just like a cancel. Enrolling another takes the
    // same check by the device, and so serves as the passcode.
    const result = await resultOf(recognise(storedId));
    return purpose === 'retry' && result !== 'verified'
      ? resultOf(enrol())
      : result;
  },
};
