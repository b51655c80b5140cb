import type { AppActivity } from '@/types/device';
import type { Files } from '@/types/files';
import { collectorAt } from './collector';
import { openLog } from './log';
import { observe, type Observed } from './observe';
import { writeReport } from './otlp';
import { createRecorder } from './recorder';
import { createSender } from './sender';
import type { DiagnosticsHost, DiagnosticsService } from './types';

export type { DiagnosticsHost, DiagnosticsService } from './types';

const REPORT_FILE = {
  name: 'huefelt-diagnostics.json',
  mimeType: 'application/json',
};

interface Needs extends Observed {
  diagnosticsHost: DiagnosticsHost;
  files: Pick<Files, 'share'>;
  appActivity: AppActivity;
}

export function createDiagnostics(needs: Needs): DiagnosticsService {
  const {
    diagnosticsHost: host,
    storage,
    settings,
    files,
    appActivity,
  } = needs;
  const log = openLog(host.store);
  const { forgetTrail, ...recorder } = createRecorder(log, host);
  const collector = collectorAt(host.collectorUrl);
  const sender = collector && createSender(log, collector, host.headers);
  let isConfirmed = false;

  function reset(enabled: boolean): void {
    sender?.abort();
    forgetTrail();
    log.reset(enabled);
  }

  function clear(): void {
    reset(log.state.getState().enabled);
  }

  /**
   * The switch is kept in the log, which answers at launch, and in the database.
   * If either says off it is off, and nothing is sent until both have answered.
   */
  async function confirmSwitch(): Promise<void> {
    const { diagnosticsEnabled } = await settings.read();
    if (!diagnosticsEnabled) {
      reset(false);
    } else if (!log.flush().enabled) {
      await settings.update({ diagnosticsEnabled: false });
    }
    isConfirmed = true;
    await sender?.sendDue();
  }

  return {
    ...recorder,
    state: log.state,
    destination: collector?.host ?? null,

    start() {
      host.onCrash(recorder.crash);
      recorder.record({ name: 'app_opened' });
      observe(needs, { ...recorder, clear });
      // A database that fails here announces it through `onFailure`.
      storage.onOpen(() => confirmSwitch().catch(() => {}));
      appActivity.subscribe(presence => {
        if (presence !== 'active') {
          log.flush();
        } else if (isConfirmed) {
          void sender?.sendDue();
        }
      });
    },

    flush() {
      log.flush();
    },

    async setEnabled(enabled) {
      reset(enabled);
      try {
        await settings.update({ diagnosticsEnabled: enabled });
      } catch (error) {
        reset(false);
        throw error;
      }
    },

    clear,

    share() {
      const report = writeReport(log.flush().tallies);
      return files.share(REPORT_FILE, append => append(report));
    },
  };
}
