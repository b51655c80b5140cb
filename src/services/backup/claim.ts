import { Mutex } from 'async-mutex';
import type { SettingsService } from '@/services/settings';
import type {
  BackupClaim,
  OwnSnapshot,
  SnapshotInfo,
  SupersededSnapshot,
} from '@/types/backup';
import { throwIfCancelled } from '@/utils/cancel';

/** A deleted file is remembered too, as a cloud may list it again for a while. */
const SUPERSEDED_REMEMBERED = 30;

/** Sync apps and memory sticks round a file's time to one or two whole seconds. */
const ROUNDING_MS = 2000;

function isSameTime(listed: number, noted: number): boolean {
  const isRounded = listed % 1000 === 0 && noted % ROUNDING_MS !== 0;
  return isRounded ? Math.abs(listed - noted) < ROUNDING_MS : listed === noted;
}

/** Whether a listed file is the very one that was noted, and not only its namesake. */
export function isSameFile(
  listed: SnapshotInfo,
  { name, size, savedAt }: SupersededSnapshot,
): boolean {
  return (
    listed.name === name &&
    (size === undefined || listed.size === size) &&
    (savedAt === undefined || isSameTime(listed.savedAt, savedAt))
  );
}

/** The listed files that the journal may delete, once its own is in the cloud. */
export function supersededAmong(
  listed: SnapshotInfo[],
  { own, superseded }: BackupClaim,
): SnapshotInfo[] {
  return listed.filter(
    file =>
      file.name !== own?.name &&
      superseded.some(noted =>
        file.size === 0 ? file.name === noted.name : isSameFile(file, noted),
      ),
  );
}

/** The listed files that the journal has no claim on. An empty one holds nothing to lose. */
export function unclaimedAmong(
  listed: SnapshotInfo[],
  { own, superseded }: BackupClaim,
): SnapshotInfo[] {
  const claimed = own ? [own, ...superseded] : superseded;
  return listed.filter(
    file => file.size > 0 && !claimed.some(noted => isSameFile(file, noted)),
  );
}

export function withSuperseded(
  claim: BackupClaim,
  files: SupersededSnapshot[],
): BackupClaim {
  const earlier = claim.superseded.slice(-SUPERSEDED_REMEMBERED);
  const added = files.map(({ name, size, savedAt }) => ({
    name,
    size,
    savedAt,
  }));
  return { ...claim, superseded: [...earlier, ...added] };
}

/** The claim with another file, or none, as the journal's own. */
export function withOwn(claim: BackupClaim, own?: OwnSnapshot): BackupClaim {
  const { superseded } = withSuperseded(claim, claim.own ? [claim.own] : []);
  return {
    own,
    superseded: superseded.filter(({ name }) => name !== own?.name),
  };
}

/** The file that version 1 wrote, unless something has written to it since. */
export function versionOneFileAmong(
  listed: SnapshotInfo[],
  claim: BackupClaim,
  lastBackupAt: number | null,
): SnapshotInfo | undefined {
  return listed.find(
    ({ name, savedAt }) =>
      name === claim.name && savedAt < (lastBackupAt ?? 0) + ROUNDING_MS,
  );
}

/** Stores a change to the claim, unless it is cancelled first, and gives the result. */
export type UpdateClaim = (
  change: (claim: BackupClaim) => BackupClaim,
  signal?: AbortSignal,
) => Promise<BackupClaim>;

export function createUpdateClaim(settings: SettingsService): UpdateClaim {
  const oneAtATime = new Mutex();
  return (change, signal) =>
    oneAtATime.runExclusive(async () => {
      const backupClaim = change((await settings.read()).backupClaim);
      // An erased journal must not inherit the claim.
      throwIfCancelled(signal);
      await settings.update({ backupClaim });
      return backupClaim;
    });
}
