import Biometrics from 'react-native-biometrics';
import type { Authenticator, PromptPurpose } from '@/services/lock';

const biometricsAlone = new Biometrics();
const withPasscode = new Biometrics({ allowDeviceCredentials: true });

const MESSAGES: Record<PromptPurpose, string> = {
  unlock: 'Unlock your journal',
  retry: 'Unlock your journal',
  'turn-on': 'Turn the lock on',
  'turn-off': 'Turn the lock off',
};

// Android's answer, and iOS's LAErrorPasscodeNotSet, when a passcode would do.
const NO_PASSCODE =
  /^BIOMETRIC_ERROR_NONE_ENROLLED$|LocalAuthentication Code=-5\b/;

export const authenticator: Authenticator = {
  obstacle: () =>
    biometricsAlone.isSensorAvailable().then(
      ({ available }) =>
        available
          ? null
          : "Set up a face or fingerprint in your phone's settings first.",
      () => "This phone's face or fingerprint sensor cannot be reached.",
    ),

  async prompt(purpose) {
    try {
      const { error } = await withPasscode.isSensorAvailable();
      if (error && NO_PASSCODE.test(error)) {
        return 'no-passcode';
      }
      const { success } = await withPasscode.simplePrompt({
        promptMessage: MESSAGES[purpose],
      });
      return success ? 'verified' : 'cancelled';
    } catch {
      return 'failed';
    }
  },
};
