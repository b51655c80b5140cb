// The first part of every query key, which decides what refreshes it.

/** After any change to entries or tags. */
export const JOURNAL_KEY = 'journal';

/** After those, and after a draft is stored or dropped. */
export const DRAFTS_KEY = 'drafts';

export const SETTINGS_KEY = 'settings';
