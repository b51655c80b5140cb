import type { Collector } from './collector';
import { deliver } from './deliver';
import type { Log } from './log';
import { writeReport } from './otlp';
import { currentWeek, identityOf, isCrash, markSent, unsent } from './tallies';

export interface Sender {
  /** Sends earlier launches' crashes and finished weeks' counts, each once. */
  sendDue(): Promise<void>;
  abort(): void;
}

export function createSender(
  log: Log,
  { logsUrl }: Collector,
  headers: Record<string, string>,
): Sender {
  const earlierCrashes = new Set(
    unsent(log.state.getState().tallies).filter(isCrash).map(identityOf),
  );
  let underWay: AbortController | null = null;

  function finish(): void {
    underWay = null;
    earlierCrashes.clear();
  }

  return {
    async sendDue() {
      const batch = unsent(log.flush().tallies).filter(tally =>
        isCrash(tally)
          ? earlierCrashes.has(identityOf(tally))
          : tally.week < currentWeek(),
      );
      if (underWay || batch.length === 0) {
        return;
      }
      underWay = new AbortController();
      const { signal } = underWay;
      await deliver({
        url: logsUrl,
        headers,
        body: writeReport(batch),
        signal,
      });
      if (!signal.aborted) {
        finish();
        log.flush(tallies => markSent(tallies, batch));
      }
    },

    abort() {
      underWay?.abort();
      finish();
    },
  };
}
