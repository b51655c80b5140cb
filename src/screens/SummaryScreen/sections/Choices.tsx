import type { ReactNode } from 'react';
import { RowGroup, SwitchRow } from '@/components/Rows';
import type { SummaryChoices } from '@/utils/summary/types';

interface Props {
  choices: SummaryChoices;
  onChange: (choices: SummaryChoices) => void;
}

/** What goes in. Notes are part of the list, so they bring it with them and go when it does. */
export function Choices({ choices, onChange }: Props): ReactNode {
  return (
    <RowGroup>
      <SwitchRow
        title="Tags"
        value={choices.tags}
        onChange={tags => onChange({ ...choices, tags })}
      />
      <SwitchRow
        title="List of entries"
        help={
          choices.list
            ? 'Untick an entry below to leave it out. It still counts in the figures.'
            : undefined
        }
        value={choices.list}
        onChange={list => onChange({ ...choices, list, notes: false })}
      />
      <SwitchRow
        title="Notes"
        help="With your own words for feelings"
        value={choices.notes}
        onChange={notes => onChange({ ...choices, notes, list: true })}
      />
    </RowGroup>
  );
}
