import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { mondayOf } from '@/utils/time/weeks';
import { tallySchema } from './schema';
import { addTallies } from './tallies';
import type { DiagnosticsState, DiagnosticsStore, Tally } from './types';

const FLUSH_DELAY = 2000;

const storedSchema = z.object({
  enabled: z.boolean(),
  tallies: z.array(z.unknown()),
});

/** Huefelt 1.0.0 stored tallies by day. Each is read as part of its week. */
const dailyTallySchema = z.pipe(
  z.looseObject({ day: z.iso.date() }),
  z.transform(({ day, ...rest }) => ({ ...rest, week: mondayOf(day) })),
);

function readTally(stored: unknown): Tally | undefined {
  return tallySchema.safeParse(
    dailyTallySchema.safeParse(stored).data ?? stored,
  ).data;
}

/** The gate: what is stored, shown or sent has all come through here. */
function admit(candidate: unknown): DiagnosticsState {
  const { enabled, tallies } = storedSchema.parse(candidate);
  return {
    enabled,
    tallies: enabled ? tallies.flatMap(tally => readTally(tally) ?? []) : [],
  };
}

export interface Log {
  state: StoreApi<DiagnosticsState>;
  /** Stored a little later, so that the caller never waits for the disk. */
  add(tally: Tally): void;
  /** Stores what was added, after passing all the tallies through `change`. */
  flush(change?: (tallies: Tally[]) => Tally[]): DiagnosticsState;
  /** Forgets everything, and sets the switch. */
  reset(enabled: boolean): void;
}

/** The tallies and the switch. If the store fails, they last until the app closes. */
export function openLog(store: DiagnosticsStore): Log {
  const state = createStore<DiagnosticsState>(() => ({
    enabled: true,
    tallies: [],
  }));
  let storedText: string | null = null;
  let waiting: Tally[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Another browser tab may have written since this one did. */
  function load(): DiagnosticsState {
    try {
      const text = store.read();
      if (text !== null && text !== storedText) {
        storedText = text;
        state.setState(admit(JSON.parse(text)));
      }
    } catch {
      // The next write replaces what could not be read.
    }
    return state.getState();
  }

  function save(next: DiagnosticsState): DiagnosticsState {
    clearTimeout(timer);
    waiting = [];
    const admitted = admit(next);
    const text = JSON.stringify(admitted);
    try {
      if (text !== storedText) {
        store.write(text);
        storedText = text;
      }
    } catch {
      // The next flush tries again.
    }
    state.setState(admitted);
    return admitted;
  }

  const flush: Log['flush'] = (change = tallies => tallies) => {
    const { enabled, tallies } = load();
    return save({ enabled, tallies: change(addTallies(tallies, waiting)) });
  };

  load();
  return {
    state,
    flush,
    add(tally) {
      if (waiting.length === 0) {
        timer = setTimeout(() => flush(), FLUSH_DELAY);
      }
      waiting.push(tally);
    },
    reset: enabled => save({ enabled, tallies: [] }),
  };
}
