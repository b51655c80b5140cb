export interface Reminder {
  id: string;
  /** On the wall clock, as `HH:mm`. */
  time: string;
  /** 0 for Sunday. */
  weekdays: number[];
}
