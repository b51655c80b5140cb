import { StorageError } from '@/utils/errors';
import type { Log } from './log';
import { DURATION_RANGES, rangeOf } from './ranges';
import { factSchema, screenSchema, TRAIL_LIMIT, usageSchema } from './schema';
import { traceOf } from './stack';
import { currentWeek } from './tallies';
import type { Crash, Diagnostics, DiagnosticsHost, Fact } from './types';

export interface Recorder extends Diagnostics {
  forgetTrail(): void;
}

/** Turns the app's calls into facts in the log. */
export function createRecorder(log: Log, host: DiagnosticsHost): Recorder {
  let screen: Crash['screen'];
  let trail: Crash['trail'] = [];

  function note(describe: () => Fact, { atOnce = false } = {}): void {
    if (!log.state.getState().enabled) {
      screen = undefined;
      return;
    }
    try {
      log.add({
        week: currentWeek(),
        context: host.context,
        fact: factSchema.parse(describe()),
        count: 1,
        sent: 0,
      });
      if (atOnce) {
        log.flush();
      }
    } catch {
      // What is not on the list is dropped. The caller may be finishing a save.
    }
  }

  return {
    record: event =>
      note(() => {
        const fact = usageSchema.parse(event);
        trail = [...trail, fact.name].slice(-TRAIL_LIMIT);
        if (fact.name === 'screen_opened') {
          screen = fact.screen;
        }
        return fact;
      }),

    time: (operation, milliseconds) =>
      note(() => ({
        name: 'timing',
        operation,
        duration: rangeOf(milliseconds, DURATION_RANGES),
      })),

    crash(kind, error, route) {
      const isStorage = kind === 'storage';
      note(
        () => ({
          name: 'crash',
          kind,
          ...traceOf(error, isStorage ? [] : host.bundles()),
          code: error instanceof StorageError ? error.code : undefined,
          screen: screenSchema.safeParse(route).data ?? screen,
          trail,
        }),
        // The app outlives a storage failure. After the others it may not.
        { atOnce: !isStorage },
      );
    },

    forgetTrail() {
      trail = [];
    },
  };
}
