/** What Home keeps in the database. */
export interface HomeSettings {
  /** Off, the grid shows each day's dominant colour alone. */
  splitCells: boolean;
}

export const DEFAULT_HOME_SETTINGS: HomeSettings = { splitCells: true };
