import { useMemo, useState } from 'react';
import { useSetting } from '@/hooks/useSetting';
import type { PrimaryId } from '@/types/emotion';
import type { HomeStackParams } from '@/types/navigation';
import type { LocalDate } from '@/types/time';
import { yearOf } from '@/utils/time/calendar';
import type { CellView } from '@/utils/grid/cellShapes';

export type SavedEntry = NonNullable<HomeStackParams['Year']>['saved'];

export interface YearView {
  year: number;
  view: CellView;
  showYear(year: number): void;
  isolate(id: PrimaryId | null): void;
  setSplit(isSplit: boolean): void;
}

/** Which year the grid shows, and how. A newly saved entry is always brought into view. */
export function useYearView(today: LocalDate, saved: SavedEntry): YearView {
  // Null follows today, into a new year too.
  const [otherYear, setOtherYear] = useState<number | null>(null);
  const [isolated, isolate] = useState<PrimaryId | null>(null);
  const [isSplit, setSplit] = useSetting('splitCells');
  const showYear = (year: number): void =>
    setOtherYear(year === yearOf(today) ? null : year);

  const [shownEntryId, setShownEntryId] = useState<string>();
  if (saved && saved.entryId !== shownEntryId) {
    setShownEntryId(saved.entryId);
    showYear(yearOf(saved.date));
    isolate(null);
  }

  const view = useMemo(() => ({ isSplit, isolated }), [isSplit, isolated]);
  return {
    year: otherYear ?? yearOf(today),
    view,
    showYear,
    isolate,
    setSplit,
  };
}
