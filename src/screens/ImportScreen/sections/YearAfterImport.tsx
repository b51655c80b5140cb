import type { ReactNode } from 'react';
import { SectionLabel } from '@/components/SectionLabel';
import { YearPreview } from '@/components/YearPreview';
import { useJournal } from '@/hooks/useJournal';
import type { ImportPreview, Mood } from '@/types/import';
import { dayCell } from '@/utils/grid/dayCell';
import { yearRange } from '@/utils/time/calendar';

interface Props extends NonNullable<ImportPreview['picture']> {
  moods: Mood[];
}

/** A year of the journal with the file's entries in it. A mood with no leaf yet is left out. */
export function YearAfterImport({ year, days, moods }: Props): ReactNode {
  const stored = useJournal('cells', [yearRange(year)]).data ?? [];
  const leafIds = new Map(moods.map(({ key, leafId }) => [key, leafId]));
  const leavesByDate = new Map(
    stored.map(cell => [cell.date, cell.emotionIds]),
  );
  for (const [date, keys] of days) {
    const added = keys.flatMap(key => leafIds.get(key) ?? []);
    leavesByDate.set(date, [...(leavesByDate.get(date) ?? []), ...added]);
  }
  const cells = [...leavesByDate]
    .filter(([, leaves]) => leaves.length > 0)
    .map(([date, leaves]) => dayCell(date, leaves));

  return (
    <>
      <SectionLabel>{`How ${year} will look`}</SectionLabel>
      <YearPreview year={year} cells={cells} />
    </>
  );
}
