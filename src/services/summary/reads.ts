import type { Journal } from '@/services/journal/types';
import type { PatternsService } from '@/services/patterns';
import { readInSteps } from '@/services/patterns/readInSteps';
import type { PageStart, Search } from '@/services/search/types';
import type { ListedEntry } from '@/types/journal';
import type { DateRange } from '@/types/time';
import { RuleError } from '@/utils/errors';
import { breakdownOf } from '@/utils/patterns/breakdown';
import { NO_FILTERS } from '@/utils/search/searchQuery';
import { previousRange } from '@/utils/summary/dates';
import { countCharacters } from '@/utils/text/characters';
import { countEntries, formatNumber } from '@/utils/time/format';
import type { SummaryFigures } from '@/utils/summary/types';

/** The list is limited, since Android gives up on a PDF after 30 seconds. */
const MOST_LISTED_ENTRIES = 5000;
const MOST_NOTE_CHARACTERS = 2_000_000;

const PAGE_SIZE = 250;

export interface SummarySources {
  journal: Journal;
  patterns: PatternsService;
  search: Search;
}

export function readFigures(
  { journal, patterns }: SummarySources,
  range: DateRange,
  signal?: AbortSignal,
): Promise<SummaryFigures> {
  const before = previousRange(range);
  return readInSteps(journal, signal, async () => ({
    range,
    cells: await journal.cells(range),
    patterns: await patterns.read(range, signal),
    previous: {
      range: before,
      ...breakdownOf(await journal.leafCounts(before)),
    },
  }));
}

export function readEntries(
  { journal, search }: SummarySources,
  range: DateRange,
  withNotes: boolean,
  signal?: AbortSignal,
): Promise<ListedEntry[]> {
  return readInSteps(journal, signal, async pause => {
    const { count } = breakdownOf(await journal.leafCounts(range));
    if (count > MOST_LISTED_ENTRIES) {
      throw new RuleError(
        `A summary can list ${countEntries(MOST_LISTED_ENTRIES)}, and these dates have ${formatNumber(count)}. Choose a shorter period, or turn the list off.`,
      );
    }

    const newestFirst: ListedEntry[] = [];
    let characters = 0;
    let start: PageStart = null;
    do {
      const page = await search.page(
        { ...NO_FILTERS, ...range, text: '' },
        { start, limit: PAGE_SIZE },
      );
      for (const entry of page.entries) {
        const kept = withNotes
          ? entry
          : { ...entry, note: '', word: undefined };
        characters += countCharacters(kept.note);
        newestFirst.push(kept);
      }
      if (characters > MOST_NOTE_CHARACTERS) {
        throw new RuleError(
          `A summary can hold ${formatNumber(MOST_NOTE_CHARACTERS)} characters of notes, and these dates have more. Choose a shorter period, or turn notes off.`,
        );
      }
      start = page.older;
      await pause();
    } while (start);
    return newestFirst.reverse();
  });
}
