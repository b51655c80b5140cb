/** Changing `settings` plays the system. */
export function createTestLocale() {
  const settings = { region: 'US', uses24HourClock: null };
  return {
    settings,
    region: () => settings.region,
    uses24HourClock: () => settings.uses24HourClock,
  };
}
