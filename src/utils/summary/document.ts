import type { ListedEntry } from '@/types/journal';
import type { LocalDate } from '@/types/time';
import { emotionOf, primaryOf } from '@/utils/emotions/catalogue';
import { formatShare, hasEnoughEntries } from '@/utils/patterns/breakdown';
import { describeRange } from '@/utils/time/describeRange';
import {
  countEntries,
  countOf,
  formatDate,
  formatNumber,
  formatTime,
} from '@/utils/time/format';
import { NO_TIME_GIVEN } from '@/utils/time/partOfDay';
import { countDays, earlier, later } from '@/utils/time/ranges';
import { calendarSection } from './calendar';
import { BADGES } from './drawings';
import {
  findingsSection,
  mixSection,
  mostNamedSection,
  tagsSection,
} from './sections';
import type {
  SummaryChoices,
  SummaryDocument,
  SummaryEntry,
  SummaryFigures,
} from './types';

/** "41 entries on 27 of 30 days · 63% pleasant, against 52% in the previous period". Days still to come are not counted. */
function subtitleOf(figures: SummaryFigures, today: LocalDate): string {
  const { range, cells, patterns, previous } = figures;
  const { all } = patterns;
  const lastLogged = cells[cells.length - 1]?.date;
  if (!lastLogged) {
    return 'Nothing was logged in this period.';
  }
  const to = earlier(range.to, later(today, lastLogged));
  const days = countOf(countDays({ ...range, to }), 'day');
  let text = `${countEntries(all.count)} on ${formatNumber(cells.length)} of ${days}`;
  if (to < range.to) {
    text += ' so far';
  }
  if (hasEnoughEntries(all)) {
    text += ` · ${formatShare(all.pleasant, all.count)} pleasant`;
    if (hasEnoughEntries(previous)) {
      text += `, against ${formatShare(previous.pleasant, previous.count)} in the previous period`;
    }
  }
  return text;
}

/** A summary without its list of entries. With tags off, it holds no tag's name. */
export function firstPageOf(
  figures: SummaryFigures,
  withTags: boolean,
  today: LocalDate,
): Omit<SummaryDocument, 'list'> {
  const calendar = calendarSection(figures, today);
  const findings = figures.patterns.findings.filter(
    ({ factor }) => withTags || factor.kind !== 'tag',
  );
  return {
    range: figures.range,
    title: describeRange(figures.range),
    subtitle: subtitleOf(figures, today),
    sections: [
      calendar,
      ...(figures.cells.length > 0 ? [mixSection(figures)] : []),
      mostNamedSection(figures),
      ...(withTags ? [tagsSection(figures)] : []),
      { ...findingsSection(findings), isWide: !calendar.isWide },
    ].filter(({ rows }) => rows.length > 0),
    footnote: `Made with Huefelt, a mood journal, on ${formatDate(today, 'short')}. Joy, Love and Peace count as pleasant, and the other four as hard.`,
  };
}

/** An entry as the list shows it, with only what the user has let in. */
export function toSummaryEntry(
  entry: ListedEntry,
  choices: Pick<SummaryChoices, 'tags' | 'notes'>,
): SummaryEntry {
  const { name } = emotionOf(entry.emotionId);
  const day = formatDate(entry.localDate, 'dayAndYear');
  const hasTime = !entry.occurredAt.includes(`T${NO_TIME_GIVEN}`);
  return {
    id: entry.id,
    when: hasTime ? `${day} · ${formatTime(entry.occurredAt)}` : day,
    badge: BADGES[primaryOf(entry.emotionId).id],
    feeling: choices.notes && entry.word ? `${name}, “${entry.word}”` : name,
    tags: choices.tags ? entry.tagNames.join(' · ') : '',
    note: choices.notes ? entry.note : '',
  };
}

/** The list, less the entries that were left out. Its heading does not pass a selection off as the whole. */
export function listOf(
  entries: SummaryEntry[],
  leftOutIds: ReadonlySet<string>,
): SummaryDocument['list'] {
  const kept = entries.filter(({ id }) => !leftOutIds.has(id));
  const heading = kept.length < entries.length ? 'Selected entries' : 'Entries';
  return kept.length > 0 ? { heading, entries: kept } : null;
}
