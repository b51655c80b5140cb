import type { DeviceLocale } from '@/types/locale';

/** A browser tells a page its languages, and nothing of the system's region or clock. */
export const locale: DeviceLocale = {
  region: () =>
    navigator.languages.map(tag => new Intl.Locale(tag).region).find(Boolean) ??
    null,
  uses24HourClock: () => null,
};
