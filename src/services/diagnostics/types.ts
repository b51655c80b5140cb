import type * as z from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';
import type {
  contextSchema,
  crashSchema,
  factSchema,
  frameSchema,
  tallySchema,
  timingSchema,
  usageSchema,
} from './schema';

export type UsageEvent = z.infer<typeof usageSchema>;
export type Timing = z.infer<typeof timingSchema>;
export type Crash = z.infer<typeof crashSchema>;
export type Frame = z.infer<typeof frameSchema>;
export type Fact = z.infer<typeof factSchema>;
export type Context = z.infer<typeof contextSchema>;
export type Tally = z.infer<typeof tallySchema>;

/** All that diagnostics keep. Off, there are no tallies. */
export interface DiagnosticsState {
  enabled: boolean;
  tallies: Tally[];
}

/** What the rest of the app calls. Each call returns at once and never throws. */
export interface Diagnostics {
  record(event: UsageEvent): void;
  time(operation: Timing['operation'], milliseconds: number): void;
  /** Unless `route` names a screen, the crash is put down to the one last opened. */
  crash(kind: Crash['kind'], error: unknown, route?: string): void;
}

export interface DiagnosticsService extends Diagnostics {
  state: StoreApi<DiagnosticsState>;
  /** The collector's host, or null if this build sends nothing. */
  destination: string | null;
  start(): void;
  /** Stores what was recorded in the last moments, which brings `state` up to date. */
  flush(): void;
  /** Takes effect before it returns. Rejects if the choice could not be stored. */
  setEnabled(enabled: boolean): Promise<void>;
  clear(): void;
  /** Offers the report to the share sheet. False if the user backed out. */
  share(): Promise<boolean>;
}

/**
 * One text, kept apart from the journal. It is synchronous, since nothing
 * asynchronous finishes after a fatal error. Either call may throw.
 */
export interface DiagnosticsStore {
  read(): string | null;
  write(text: string): void;
}

export interface DiagnosticsHost {
  context: Context;
  store: DiagnosticsStore;
  /** `DIAGNOSTICS_URL` as it was when the app was built. */
  collectorUrl: string | undefined;
  /** Replacements for revealing headers that the platform adds to a request. */
  headers: Record<string, string>;
  /** The file names of the app's own running code. */
  bundles(): string[];
  /** Hears the errors that nothing caught. */
  onCrash(listener: Diagnostics['crash']): void;
}
