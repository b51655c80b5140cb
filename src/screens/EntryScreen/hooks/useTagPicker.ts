import { useState, type RefCallback } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { TextInput } from 'react-native';
import {
  withTag,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import {
  fewRowsOf,
  findName,
  firstChips,
  suggestNames,
  withChip,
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

/** The state of the tag chips and the tag field. */
export function useTagPicker({ tags }: InitialForm): TagPicker {
  const { control } = useFormContext<EntryValues>();
  const { field: chosen } = useController({ control, name: 'tagNames' });
  const { field: typed } = useController({
    control,
    name: 'typedTag',
    rules: { validate: typedProblem },
  });
  const [enterProblem, setEnterProblem] = useState<string | null>(null);

  // A chip stays once it has been shown, even if it is unchosen.
  const [shown, setShown] = useState(() => firstChips(tags));
  const usual = chosen.value.reduce(withChip, shown);
  const all = [...new Set([...usual, ...tags.map(tag => tag.name)])];
  const name = typed.value.trim();
  const found = name ? suggestNames(all, name) : all;
  const chips = name ? fewRowsOf(found) : usual;

  function type(text: string): void {
    setEnterProblem(null);
    typed.onChange(text);
  }

  function choose(choice: string): void {
    chosen.onChange(withTag(chosen.value, choice, tags));
  }

  return {
    chips,
    chosen: chosen.value,
    hiddenCount: found.length - chips.length,
    typed: typed.value,
    newName: tagNameProblem(name) || findName(found, name) ? null : name,
    error: enterProblem ?? typedProblem(name),
    fieldRef: typed.ref,
    type,
    addTyped() {
      const problem = tagNameProblem(name);
      if (problem) {
        setEnterProblem(problem);
      } else {
        choose(name);
        type('');
      }
    },
    toggle(chip) {
      if (chosen.value.includes(chip)) {
        setShown(usual);
        chosen.onChange(chosen.value.filter(other => other !== chip));
      } else {
        choose(chip);
      }
      type('');
    },
  };
}
