import { useCallback, useMemo, useState } from 'react';
import { useSettingValue } from '@/hooks/useSettings';
import type { PrimaryId } from '@/types/emotion';
import type { HomeStackParams } from '@/types/navigation';
import type { LocalDate } from '@/types/time';
import type { CellView } from '@/utils/grid/cellShapes';
import { yearOf } from '@/utils/time/calendar';

type HomeParams = HomeStackParams['Year'];

export type SavedEntry = NonNullable<HomeParams>['saved'];

export interface YearView {
  year: number;
  view: CellView;
  showYear(year: number): void;
  isolate(id: PrimaryId | null): void;
}

/** Which year the grid shows, and how. It turns to a year or an entry that the route names. */
export function useYearView(today: LocalDate, params: HomeParams): YearView {
  // Null follows today, into a new year too.
  const [otherYear, setOtherYear] = useState<number | null>(null);
  const [isolated, isolate] = useState<PrimaryId | null>(null);
  const isSplit = useSettingValue('splitCells');
  const showYear = useCallback(
    (year: number) => setOtherYear(year === yearOf(today) ? null : year),
    [today],
  );

  const [followed, setFollowed] = useState<HomeParams>();
  const wanted = params?.saved ? yearOf(params.saved.date) : params?.year;
  if (wanted && params !== followed) {
    setFollowed(params);
    showYear(wanted);
    isolate(null);
  }

  const view = useMemo(() => ({ isSplit, isolated }), [isSplit, isolated]);
  return { year: otherYear ?? yearOf(today), view, showYear, isolate };
}
