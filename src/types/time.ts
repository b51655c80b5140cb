/** A calendar day, `2026-03-14`. It is the same day in every zone. */
export type LocalDate = string;

/** A calendar month, `2026-03`. */
export type LocalMonth = string;

/** An instant with the offset it was logged at, `2026-03-14T20:00:00.000-07:00`. */
export type Stamp = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export type PartOfDay = 'morning' | 'afternoon' | 'evening' | 'night';
