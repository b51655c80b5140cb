import type { JournalReads } from '@/services/journal/types';
import type { SettingsService } from '@/services/settings';
import type { BackupSettings } from '@/types/backup';

// Home's suggestion to keep a copy of a journal that has no backup.

const FIRST_AT_ENTRIES = 10;
const AGAIN_AFTER_ENTRIES = 30;
const AGAIN_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

export function isCopyOfferDue(
  { backupEnabled, copyOfferAnswer: answer, suggestBackup }: BackupSettings,
  entryCount: number,
  now: number,
): boolean {
  if (backupEnabled || !suggestBackup) {
    return false;
  }
  return answer
    ? now - answer.at >= AGAIN_AFTER_MS &&
        entryCount - answer.entryCount >= AGAIN_AFTER_ENTRIES
    : entryCount >= FIRST_AT_ENTRIES;
}

/** Notes that the user made a copy, or declined to. */
export async function answerCopyOffer({
  journal,
  settings,
}: {
  journal: Pick<JournalReads, 'overview'>;
  settings: SettingsService;
}): Promise<void> {
  const { entryCount } = await journal.overview();
  await settings.update({
    copyOfferAnswer: { at: Date.now(), entryCount },
    suggestBackup: true,
  });
}
