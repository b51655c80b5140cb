import type { ReactNode } from 'react';
import type { SummaryEntry } from '@/utils/summary/types';
import { PreviewEntry } from '../components/PreviewEntry';
import { PreviewHeading } from '../components/PreviewHeading';

interface Props {
  /** The list's heading in the PDF, which has none if every entry is left out. */
  heading: string | undefined;
  entries: SummaryEntry[];
  leftOutIds: ReadonlySet<string>;
  onToggle: (id: string) => void;
}

/** The preview's list, where single entries are left out and put back. */
export function EntryList({
  heading = 'No entries selected',
  entries,
  leftOutIds,
  onToggle,
}: Props): ReactNode {
  return (
    entries.length > 0 && (
      <>
        <PreviewHeading>{heading}</PreviewHeading>
        {entries.map(entry => (
          <PreviewEntry
            key={entry.id}
            entry={entry}
            isIncluded={!leftOutIds.has(entry.id)}
            onToggle={onToggle}
          />
        ))}
      </>
    )
  );
}
