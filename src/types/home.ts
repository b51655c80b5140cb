/** What Home keeps in the database. */
export interface HomeSettings {
  /** Off, the grid shows each day's dominant colour alone. */
  splitCells: boolean;
  showOnThisDay: boolean;
  /** The leaves under "Log again", in the order in which they were last shown. */
  logAgainPlaces: string[];
  /** The leaves that stay under "Log again", however seldom they are named. */
  pinnedLeaves: string[];
}

/** The settings that tell something of the journal, as erasing it leaves them. */
export const ERASED_HOME_SETTINGS = { logAgainPlaces: [], pinnedLeaves: [] };

export const DEFAULT_HOME_SETTINGS: HomeSettings = {
  splitCells: true,
  showOnThisDay: true,
  ...ERASED_HOME_SETTINGS,
};
