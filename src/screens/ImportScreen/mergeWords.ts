import type { MergeSummary } from '@/types/import';
import { countEntries, countOf, formatNumber } from '@/utils/time/format';
import { listOf } from './listOf';

function listNames(names: string[]): string {
  return listOf(
    names.map(name => `“${name}”`),
    10,
  );
}

export function changesSomething(summary: MergeSummary): boolean {
  const { added, updated, edited, relinked, tagsAdded } = summary;
  return added + updated + edited + relinked + tagsAdded > 0;
}

function describeCounts(summary: MergeSummary, noun: string): string {
  const { added, updated, edited, tagsAdded } = summary;
  if (!changesSomething(summary)) {
    return `This ${noun} has nothing new for your journal, so nothing will change.`;
  }
  const parts = [
    `${countEntries(added)} to add`,
    (updated > 0 || edited === 0) && `${formatNumber(updated)} to update`,
    tagsAdded > 0 && countOf(tagsAdded, 'new tag'),
  ];
  const promise = updated + edited === 0 ? ' Nothing will be deleted.' : '';
  return `${parts.filter(Boolean).join(', ')}.${promise}`;
}

/** What merging would do, a paragraph for each kind of change. `noun` is "file" or "backup". */
export function describeMerge(summary: MergeSummary, noun: string): string[] {
  const { updated, edited, outdated, relinked, returningTags, ahead } = summary;
  const paragraphs = [
    describeCounts(summary, noun),
    updated > 0 &&
      `An update replaces your journal's text, feeling and tags with the ${noun}'s later version.`,
    outdated > 0 &&
      `Your journal keeps its later version of ${countEntries(outdated)}.`,
    relinked > 0 &&
      `The ${returningTags.length === 1 ? 'tag' : 'tags'} ${listNames(returningTags)} will be back on ${countEntries(relinked)}.`,
    ahead > 0 &&
      `${countOf(ahead, 'entry is', 'entries are')} dated in the future.`,
    edited > 0 &&
      `${countOf(edited, 'entry was', 'entries were')} edited in the ${noun}. Keep your version, or replace it?`,
  ];
  return paragraphs.filter(paragraph => paragraph !== false);
}

/** What a merge did, for the toast. */
export function describeResult(summary: MergeSummary): string {
  const written = summary.added + summary.updated + summary.edited;
  return written === 0 && summary.relinked > 0
    ? `Tags put back on ${countEntries(summary.relinked)}`
    : `Imported ${countEntries(written)}`;
}
