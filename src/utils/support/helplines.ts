/** A round-the-clock line for people in distress. Its numbers are spaced as it prints them. */
export interface Helpline {
  country: string;
  name: string;
  call: string;
  /** Absent if the line takes no texts. */
  text?: string;
}

export const HELPLINE_DIRECTORY = 'findahelpline.com';

const SAMARITANS = { name: 'Samaritans', call: '116 123' };

/** By ISO 3166 region. Lines are retired, so check each number before a release. */
const HELPLINES: Record<string, Helpline> = {
  US: {
    country: 'United States',
    name: '988 Suicide & Crisis Lifeline',
    call: '988',
    text: '988',
  },
  CA: {
    country: 'Canada',
    name: '9-8-8 Suicide Crisis Helpline',
    call: '988',
    text: '988',
  },
  GB: { country: 'United Kingdom', ...SAMARITANS },
  IE: { country: 'Ireland', ...SAMARITANS },
  AU: {
    country: 'Australia',
    name: 'Lifeline',
    call: '13 11 14',
    text: '0477 13 11 14',
  },
  NZ: {
    country: 'New Zealand',
    name: '1737 Need to Talk',
    call: '1737',
    text: '1737',
  },
  IN: { country: 'India', name: 'Tele MANAS', call: '14416' },
};

export function helplineFor(region: string | null): Helpline | undefined {
  return region ? HELPLINES[region] : undefined;
}
