import { useState, type RefCallback } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInput } from 'react-native';
import type { EntryValues, InitialForm } from '@/utils/entry/entryForm';
import {
  fewRowsOf,
  findName,
  STARTER_TAGS,
  suggestNames,
  withChip,
  withName,
} from '@/utils/tags/tagChoices';
import { tagNameProblem } from '@/utils/tags/tagName';

interface TagPicker {
  /** The usual chips, or while a name is being typed, the tags that match it. */
  chips: string[];
  chosen: string[];
  /** How many more there are than the chips show. */
  hiddenCount: number;
  typed: string;
  /** What is typed, if it would make a new tag. */
  newName: string | null;
  error?: string;
  fieldRef: RefCallback<TextInput>;
  type(text: string): void;
  addTyped(): void;
  toggle(name: string): void;
}

function typedProblem(text: string): string | undefined {
  return (text.trim() && tagNameProblem(text)) || undefined;
}

export function useTagPicker({ tags, values }: InitialForm): TagPicker {
  const { control } = useFormContext<EntryValues>();
  const { field: chosen } = useController({ control, name: 'tagNames' });
  const { field: typed } = useController({
    control,
    name: 'typedTag',
    rules: { validate: typedProblem },
  });
  const [refusal, setRefusal] = useState<string | null>(null);

  const existing = tags.map(tag => tag.name);
  const [usual, setUsual] = useState(() =>
    values.tagNames.reduce(
      withChip,
      fewRowsOf(existing.length > 0 ? existing : STARTER_TAGS),
    ),
  );
  const all = [...new Set([...usual, ...existing])];
  const name = typed.value.trim();
  const found = name ? suggestNames(all, name) : all;
  const chips = name ? fewRowsOf(found) : usual;

  function type(text: string): void {
    setRefusal(null);
    typed.onChange(text);
  }

  function choose(choice: string): void {
    setUsual(withChip(usual, choice));
    chosen.onChange(withName(chosen.value, choice));
  }

  return {
    chips,
    chosen: chosen.value,
    hiddenCount: found.length - chips.length,
    typed: typed.value,
    newName: tagNameProblem(name) || findName(found, name) ? null : name,
    error: refusal ?? typedProblem(name),
    fieldRef: typed.ref,
    type,
    addTyped() {
      const problem = tagNameProblem(name);
      if (problem) {
        setRefusal(problem);
      } else {
        choose(findName([...chosen.value, ...existing], name) ?? name);
        type('');
      }
    },
    toggle(chip) {
      if (chosen.value.includes(chip)) {
        chosen.onChange(chosen.value.filter(other => other !== chip));
      } else {
        choose(chip);
      }
      type('');
    },
  };
}
