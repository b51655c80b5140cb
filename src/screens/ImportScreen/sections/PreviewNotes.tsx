import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import type { ImportPreview } from '@/types/import';
import { countOf } from '@/utils/time/format';
import { Details } from '../components/Details';
import { LongList } from '../components/LongList';
import { describePreview } from '../previewWords';

/** A list this short is shown without asking. */
const FEW = 3;

/** The counts, the dates, and all that will not arrive as it is in the file. */
export function PreviewNotes({
  preview,
}: {
  preview: ImportPreview;
}): ReactNode {
  const { unreadable, shortened } = preview;
  return (
    <>
      <Text tone="textSecondary">{describePreview(preview).join('\n')}</Text>
      {unreadable.length > 0 && (
        <Details
          label={`${countOf(unreadable.length, 'row')} could not be read`}
          startsOpen={unreadable.length <= FEW}
        >
          <LongList items={unreadable}>
            {({ place, cause }) => (
              <Text key={place} variant="small">{`${place}: ${cause}.`}</Text>
            )}
          </LongList>
        </Details>
      )}
      {shortened.length > 0 && (
        <Details
          label={`${countOf(shortened.length, 'name')} will be shortened`}
          startsOpen={shortened.length <= FEW}
        >
          <LongList items={shortened}>
            {({ full, short }, index) => (
              <Text
                key={index}
                variant="small"
              >{`“${full}” becomes “${short}”`}</Text>
            )}
          </LongList>
        </Details>
      )}
    </>
  );
}
