import type { Balance, Factor, Finding, Patterns } from '@/types/patterns';
import { emotionOf } from '@/utils/emotions/catalogue';
import { formatNumber } from '@/utils/time/format';
import { countOn, describeSpread, formatShare } from './breakdown';

/** How many findings are shown at most. */
export const MOST_FINDINGS = 5;

/** In English whatever the device's language, since they stand in English sentences. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** A finding in plain words. It says "with", never "because", and gives no advice. */
export interface FindingWords {
  /** "On Mondays, hard feelings are more common". */
  headline: string;
  /** The two groups of entries: "Mondays" and "other days". */
  withFactor: string;
  withoutFactor: string;
  /** The two shares, for where there are no bars: "74% hard, against 43% of 317 others." */
  comparison: string;
  /** "Most of all Anxious. 54 entries on 39 days." */
  detail: string;
}

function namesOf(factor: Factor): [lead: string, own: string, rest: string] {
  switch (factor.kind) {
    case 'tag':
      return [`With “${factor.name}”`, factor.name, 'otherwise'];
    case 'weekday': {
      const days = `${WEEKDAY_NAMES[factor.weekday]}s`;
      return [`On ${days}`, days, 'other days'];
    }
    case 'partOfDay':
      return [
        factor.part === 'night' ? 'At night' : `In the ${factor.part}`,
        `${factor.part}s`,
        'otherwise',
      ];
  }
}

export function describeFinding(finding: Finding): FindingWords {
  const { factor, side, leafId, dayCount, months, monthsLeftOut } = finding;
  const [lead, withFactor, withoutFactor] = namesOf(factor);
  const shareIn = (group: Balance): string =>
    formatShare(countOn(side, group), group.count);
  const sentences = [
    `Most of all ${emotionOf(leafId).name}.`,
    `${describeSpread(finding.withFactor.count, dayCount)}.`,
  ];
  if (monthsLeftOut > 0) {
    const used = formatNumber(months.length);
    const all = formatNumber(months.length + monthsLeftOut);
    sentences.push(
      `Only months with entries of both kinds are counted: ${used} of ${all}.`,
    );
  }
  return {
    headline: `${lead}, ${side} feelings are more common`,
    withFactor,
    withoutFactor,
    comparison: `${shareIn(finding.withFactor)} ${side}, against ${shareIn(finding.withoutFactor)} of ${formatNumber(finding.withoutFactor.count)} others.`,
    detail: sentences.join(' '),
  };
}

/** Why a period has no finding, and what would help to tell. */
export function explainNoFindings({ testedKinds }: Patterns): string {
  if (testedKinds.length === 0) {
    return 'There is too little to compare. Use a tag on ten days, with ten other entries in the same months.';
  }
  return testedKinds.includes('tag')
    ? 'No tag, weekday or part of the day differs clearly enough from the rest. With more entries, smaller differences can show.'
    : 'No weekday or part of the day differs clearly enough from the rest. Use a tag on ten days, with ten other entries in the same months, to compare that too.';
}
