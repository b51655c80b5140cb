/** The device's regional settings, read afresh at each call. */
export interface DeviceLocale {
  /** The country, such as `GB`, or null if the device names none. */
  region(): string | null;
  /** The 24-hour switch, or null where there is none to read and the language decides. */
  uses24HourClock(): boolean | null;
}
