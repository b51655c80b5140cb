import { createStore } from 'zustand/vanilla';
import type { SettingsService } from '@/services/settings';
import type { Storage, StorageState, StorageStatus } from '@/services/storage';
import type { AppActivity, SecureStore } from '@/types/device';
import { RuleError } from '@/utils/errors';
import { lockFlag } from './lockFlag';
import type {
  Authenticator,
  Lock,
  LockState,
  PromptPurpose,
  PromptResult,
} from './types';

export type * from './types';

const LOCK_AFTER = 60_000;

/** With these there is nothing to guard yet, and another tab may still change the flag. */
const OUT_OF_REACH: StorageStatus[] = ['opening', 'elsewhere', 'refused'];

interface Needs {
  authenticator: Authenticator;
  secureStore: SecureStore;
  storage: Storage;
  settings: SettingsService;
  appActivity: AppActivity;
}

export function createLock({
  authenticator,
  secureStore,
  storage,
  settings,
  appActivity,
}: Needs): Lock {
  const flag = lockFlag(secureStore, settings);
  const state = createStore<LockState>(() => ({
    status: 'checking',
    isEnabled: false,
    isCovered: false,
    isPrompting: false,
    refusal: null,
  }));
  /** When the app went to the background, until that absence has been judged. */
  let leftAt: number | null = null;

  function followPresence(): void {
    const presence = appActivity.current();
    const { isEnabled, isPrompting } = state.getState();
    if (presence === 'background') {
      leftAt ??= Date.now();
    } else if (presence === 'active' && leftAt !== null && !isPrompting) {
      const away = Date.now() - leftAt;
      leftAt = null;
      if (isEnabled && (away >= LOCK_AFTER || away < 0)) {
        state.setState({ status: 'locked' });
      }
    }
    state.setState({
      isCovered: isEnabled && (presence !== 'active' || leftAt !== null),
    });
  }

  async function followStorage({
    status,
    isNewInstall,
  }: StorageState): Promise<void> {
    if (OUT_OF_REACH.includes(status)) {
      return;
    }
    const before = state.getState();
    const hasUnlocked = before.isEnabled && before.status === 'unlocked';
    if (!hasUnlocked) {
      state.setState({ status: 'checking' });
    }
    let isEnabled = await flag.read();
    if (isEnabled && isNewInstall && status === 'open') {
      // The keychain outlives an uninstall.
      isEnabled = await flag.write(false).then(
        () => false,
        () => true,
      );
    }
    state.setState({ isEnabled });
    if (!hasUnlocked) {
      state.setState({ status: isEnabled ? 'locked' : 'unlocked' });
    }
    followPresence();
  }

  async function prompt(purpose: PromptPurpose): Promise<PromptResult> {
    state.setState({ isPrompting: true });
    const result = await authenticator.prompt(purpose);
    // A prompt may send the app to the background itself. Only its success
    // shows that the time was spent there, and not away from the device.
    if (result === 'verified') {
      leftAt = null;
    }
    state.setState({ isPrompting: false });
    followPresence();
    return result;
  }

  return {
    state,
    obstacle: () => authenticator.obstacle(),

    start() {
      appActivity.subscribe(followPresence);
      storage.state.subscribe((now, before) => {
        if (now.status !== before.status) {
          void followStorage(now);
        }
      });
      void followStorage(storage.state.getState());
    },

    async unlock() {
      const { status, isPrompting, refusal } = state.getState();
      if (status !== 'locked' || isPrompting) {
        return;
      }
      const result = await prompt(refusal ? 'retry' : 'unlock');
      state.setState(
        result === 'verified' || result === 'no-passcode'
          ? { status: 'unlocked', refusal: null }
          : { refusal: result },
      );
    },

    async setEnabled(isEnabled) {
      const { status, isPrompting } = state.getState();
      if (status !== 'unlocked' || isPrompting) {
        return;
      }
      const result = await prompt(isEnabled ? 'turn-on' : 'turn-off');
      if (result === 'verified' || (result === 'no-passcode' && !isEnabled)) {
        try {
          await flag.write(isEnabled);
        } finally {
          state.setState({ isEnabled: await flag.read() });
          followPresence();
        }
      } else if (result !== 'cancelled') {
        throw new RuleError(
          `This device could not confirm it was you, so the lock is still ${isEnabled ? 'off' : 'on'}.`,
        );
      }
    },
  };
}
