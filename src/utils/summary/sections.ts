import type { Breakdown, Finding } from '@/types/patterns';
import { PRIMARIES, primaryOf } from '@/utils/emotions/catalogue';
import { countLeaves } from '@/utils/grid/describeDays';
import {
  countOfFamily,
  describeBalance,
  formatShare,
  hasEnoughEntries,
} from '@/utils/patterns/breakdown';
import { shortlist } from '@/utils/patterns/shortlist';
import { mostNamed } from '@/utils/patterns/vocabulary';
import { describeFinding, MOST_FINDINGS } from '@/utils/patterns/wording';
import { describeRange } from '@/utils/time/describeRange';
import { formatNumber } from '@/utils/time/format';
import { BADGES, drawMix } from './drawings';
import type { SummaryFigures, SummaryRow, SummarySection } from './types';

/** As many as fit on one page with a year's calendar and five findings. */
const MOST_TAGS = 7;

function mixRow(label: string, breakdown: Breakdown): SummaryRow {
  return {
    label,
    figures: [describeBalance(breakdown)],
    drawing: hasEnoughEntries(breakdown) ? drawMix(breakdown.mix) : undefined,
  };
}

/** The period's families beside those of the period before, if that has entries. It is also the key to the initials. */
export function mixSection({
  range,
  patterns: { all },
  previous,
}: SummaryFigures): SummarySection {
  const periods = [
    { range, ...all },
    ...(previous.count > 0 ? [previous] : []),
  ];
  const families = PRIMARIES.map(({ id, name }) => ({
    badge: BADGES[id],
    label: name,
    figures: periods.map(period => {
      const count = countOfFamily(id, period);
      return hasEnoughEntries(period)
        ? `${formatNumber(count)} (${formatShare(count, period.count)})`
        : formatNumber(count);
    }),
  }));
  return {
    heading: 'Mix',
    rows: [
      ...periods.map(period => mixRow(describeRange(period.range), period)),
      ...(previous.count > 0 ? [{ figures: ['This period', 'Previous'] }] : []),
      ...families,
    ],
    note:
      previous.count > 0
        ? null
        : `Nothing was logged in the previous period, ${describeRange(previous.range)}.`,
  };
}

export function mostNamedSection({ cells }: SummaryFigures): SummarySection {
  const { items, tieNote } = mostNamed(countLeaves(cells));
  return {
    heading: 'Most named',
    rows: items.map(({ leaf, count }) => ({
      badge: BADGES[primaryOf(leaf.id).id],
      label: leaf.name,
      figures: [formatNumber(count)],
    })),
    note: tieNote,
  };
}

export function tagsSection({ patterns }: SummaryFigures): SummarySection {
  const { items, tieNote } = shortlist(patterns.byTag, MOST_TAGS);
  return {
    heading: items.length < patterns.byTag.length ? 'Most used tags' : 'Tags',
    rows: items.map(tag => mixRow(tag.name, tag)),
    note: tieNote,
  };
}

export function findingsSection(findings: Finding[]): SummarySection {
  return {
    heading: 'What stands out',
    rows: findings.slice(0, MOST_FINDINGS).map(finding => {
      const words = describeFinding(finding);
      return {
        label: words.headline,
        detail: `${words.comparison} ${words.detail}`,
      };
    }),
  };
}
