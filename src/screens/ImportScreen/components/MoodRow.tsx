import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { useImportFlow } from '@/hooks/useImportFlow';
import type { Mood } from '@/types/import';
import { emotionOf } from '@/utils/emotions/catalogue';
import { countEntries, formatNumber } from '@/utils/time/format';
import { ChoiceRow } from './ChoiceRow';

interface Props {
  mood: Mood;
  onChoose: (moods: Mood[]) => void;
}

/** A mood, its count and its leaf. A neutral mood has its other likely leaf beside it. */
export function MoodRow({ mood, onChoose }: Props): ReactNode {
  const { match } = useImportFlow();
  const { key, name, count, leafId, likely } = mood;
  const otherId = likely.length > 1 && likely.find(id => id !== leafId);
  const label = leafId ? emotionOf(leafId).name : 'Choose a feeling';
  // A bare count after a score would read as one number.
  const amount = /\d$/.test(name)
    ? `· ${countEntries(count)}`
    : formatNumber(count);

  return (
    <ChoiceRow title={name} detail={amount}>
      {otherId && (
        <Chip
          dashed
          emotionId={otherId}
          label={`${emotionOf(otherId).name}?`}
          aria-label={`${emotionOf(otherId).name}? Use it for ${name}`}
          onPress={() => match({ [key]: otherId })}
        />
      )}
      <Chip
        dashed={!leafId}
        emotionId={leafId ?? undefined}
        trailingIcon={leafId ? 'chevron-down' : undefined}
        label={label}
        aria-label={`${label} for ${name}`}
        onPress={() => onChoose([mood])}
      />
    </ChoiceRow>
  );
}
