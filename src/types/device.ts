/** `inactive` is on screen but not in front: the app switcher, a system prompt. */
export type Presence = 'active' | 'inactive' | 'background';

export interface AppActivity {
  current(): Presence;
  subscribe(listener: (presence: Presence) => void): () => void;
}

export interface Haptics {
  selection(): void;
  success(): void;
}

/** Small values kept outside the database. `get` rejects if the store cannot be read. */
export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
