import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import type { ChosenFeeling } from '@/types/navigation';
import { emotionOf } from '@/utils/emotions/catalogue';

interface Props {
  feeling: ChosenFeeling;
  onRemove: () => void;
}

/** A feeling that "Also feeling" added. A tap removes it. */
export function AddedFeeling({
  feeling: { emotionId, word },
  onRemove,
}: Props): ReactNode {
  const { name } = emotionOf(emotionId);
  const label = word ? `${name} “${word}”` : name;
  return (
    <Chip
      label={label}
      aria-label={`Remove ${label}`}
      emotionId={emotionId}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
