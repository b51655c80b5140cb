import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

const MOST_COMPLETIONS = 3;

export interface TagQuestionProps {
  typed: string;
  /** The tags that start with what was typed, the likeliest first. */
  completions: string[];
  onChoose: (name: string) => void;
  onCancel: () => void;
}

/** Asks whether the text left in the tag field is a new tag, or the start of an old one. */
export function TagQuestion({
  typed,
  completions,
  onChoose,
  onCancel,
}: TagQuestionProps): ReactNode {
  return (
    <Dialog
      icon="tag-outline"
      title="Which tag did you mean?"
      message={`You typed “${typed}”. Choose a tag, and the entry is saved with it.`}
      cancelLabel="Keep editing"
      onCancel={onCancel}
    >
      {completions.slice(0, MOST_COMPLETIONS).map((name, index) => (
        <Button
          key={name}
          kind={index === 0 ? 'primary' : 'outline'}
          label={`Use “${name}”`}
          onPress={() => onChoose(name)}
        />
      ))}
      <Button
        kind="outline"
        label={`Add “${typed}” as a new tag`}
        onPress={() => onChoose(typed)}
      />
    </Dialog>
  );
}
