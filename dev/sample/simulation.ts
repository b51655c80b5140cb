// Journals whose truth is known, to measure how often a finding is false or missed.

import type { EntryFacts, Finding } from '@/types/patterns';
import { startAnalysis } from '@/utils/patterns/analyse';
import { datesOf, monthsOf, yearRange } from '@/utils/time/calendar';
import { seeded, type Random } from './random';

const YEAR = 2025;
const DATES = monthsOf(YEAR).flatMap(datesOf);

/** The share of days that has each tag. The first is the one that can be given an effect. */
const DAILY_TAG_SHARES = [0.25, 0.4, 0.3, 0.2, 0.15, 0.1, 0.1, 0.05];
const EFFECT_TAG = 'tag 0';

/** Tags that stay for seven days at a time, about six times a year. */
const RUN_TAG_COUNT = 4;
const RUN_DAYS = 7;
const RUN_START_CHANCE = 0.02;

const TAGS = Array.from(
  { length: DAILY_TAG_SHARES.length + RUN_TAG_COUNT },
  (_, n) => ({ id: `tag ${n}`, name: `tag ${n}` }),
);

interface Scenario {
  /** What the first tag adds to the chance of a pleasant entry. */
  effect: number;
  mostEntriesADay: number;
}

/** A year in which the chance of a pleasant entry drifts between 15% and 85%, in spells of about a fortnight. */
function simulateYear(random: Random, scenario: Scenario): EntryFacts[] {
  let drift = 0;
  let daysLeft: number[] = Array(RUN_TAG_COUNT).fill(0);
  return DATES.flatMap(date => {
    drift = 0.93 * drift + random.real(-0.5, 0.5);
    daysLeft = daysLeft.map(left =>
      left > 1 ? left - 1 : RUN_DAYS * Number(random.bool(RUN_START_CHANCE)),
    );
    const isOn = [
      ...DAILY_TAG_SHARES.map(share => random.bool(share)),
      ...daysLeft.map(left => left > 0),
    ];
    const tagIds = TAGS.filter((_, n) => isOn[n]).map(({ id }) => id);
    const lift = (tagIds.includes(EFFECT_TAG) ? 0.5 : -0.5) * scenario.effect;
    const chance = 0.5 + 0.35 * Math.tanh(drift) + lift;

    // A day's entries are alike: most take the side of its first draw.
    const isPleasantDay = random.bool(chance);
    const length = random.integer(1, scenario.mostEntriesADay);
    return Array.from({ length }, () => {
      const isPleasant = random.bool(0.7) ? isPleasantDay : random.bool(chance);
      const time = random.pick(['08:00', '14:00', '19:00', '23:00']) + ':00';
      return { date, time, tagIds, emotionId: isPleasant ? 'calm' : 'anxious' };
    });
  });
}

async function shareOfJournals(
  journals: number,
  scenario: Scenario,
  isCounted: (finding: Finding) => boolean,
): Promise<number> {
  let counted = 0;
  for (let seed = 1; seed <= journals; seed++) {
    const analysis = startAnalysis(yearRange(YEAR), TAGS);
    analysis.add(simulateYear(seeded(seed), scenario));
    counted += Number((await analysis.finish()).findings.some(isCounted));
  }
  return counted / journals;
}

/** The share of journals with no pattern, and one to three entries a day, that show a finding. */
export function falseFindingRate(journals: number): Promise<number> {
  return shareOfJournals(
    journals,
    { effect: 0, mostEntriesADay: 3 },
    () => true,
  );
}

/** The share of journals with one entry a day in which a tag's 30-point effect is found. */
export function detectionRate(journals: number): Promise<number> {
  return shareOfJournals(
    journals,
    { effect: 0.3, mostEntriesADay: 1 },
    ({ factor, side }) =>
      factor.kind === 'tag' && factor.id === EFFECT_TAG && side === 'pleasant',
  );
}
