import { arrangePlaces, byFamiliarity } from '@/utils/emotions/logAgain';
import type { Journal } from './journal/types';
import type { SettingsService } from './settings';

export interface LogAgainOffer {
  /** Leaf ids, in their places. */
  places: string[];
  pinned: string[];
}

interface Needs {
  journal: Journal;
  settings: SettingsService;
}

/** What "Log again" offers. The places are stored, so that the next offer keeps them. */
export async function readLogAgain({
  journal,
  settings,
}: Needs): Promise<LogAgainOffer> {
  const [{ logAgainPlaces, pinnedLeaves }, recent] = await Promise.all([
    settings.read(),
    journal.recentLeaves(),
  ]);
  const places = arrangePlaces(
    logAgainPlaces,
    pinnedLeaves,
    byFamiliarity(recent),
  );
  if (places.join() !== logAgainPlaces.join()) {
    // The offer neither waits for the disk nor fails when that is full.
    void Promise.allSettled([settings.update({ logAgainPlaces: places })]);
  }
  return { places, pinned: pinnedLeaves };
}
