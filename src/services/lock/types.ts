import type { StoreApi } from 'zustand/vanilla';

/** `retry` follows an `unlock` that did not succeed. */
export type PromptPurpose = 'unlock' | 'retry' | 'turn-on' | 'turn-off';

/** `no-passcode` only when the system itself says that the device has none. */
export type PromptResult = 'verified' | 'no-passcode' | Refusal;

/** `unavailable`: the system could not show a prompt at all. */
export type Refusal = 'cancelled' | 'failed' | 'unavailable';

/** The system's check of who is holding the device. Neither call rejects. */
export interface Authenticator {
  /** Why the lock cannot be turned on, in words for the user. Null if it can. */
  obstacle(): Promise<string | null>;
  prompt(purpose: PromptPurpose): Promise<PromptResult>;
}

export interface LockState {
  /** `checking` until it is known whether the lock is on. */
  status: 'checking' | 'locked' | 'unlocked';
  isEnabled: boolean;
  /** The lock is on and the app is not in front, so nothing may show. */
  isCovered: boolean;
  isPrompting: boolean;
  /** How the last try at unlocking ended, if it did not unlock. */
  refusal: Refusal | null;
}

export interface Lock {
  state: StoreApi<LockState>;
  start(): void;
  obstacle(): Promise<string | null>;
  unlock(): Promise<void>;
  /** Takes a prompt. A cancelled one changes nothing; a failed one also rejects with a `RuleError`. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
