import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import {
  withTag,
  type EntryValues,
  type InitialForm,
} from '@/utils/entry/entryForm';
import { completionsOf, namesOnOffer } from '@/utils/tags/tagChoices';
import type { TagQuestionProps } from '../components/TagQuestion';

interface TypedTagCheck {
  check(values: EntryValues): void;
  /** Set while the form is asking which tag was meant. */
  question: TagQuestionProps | null;
}

/** The step before a Save. Text left in the tag field becomes a tag, but if it is the start of one the user is asked. */
export function useTypedTagCheck(
  { tags }: InitialForm,
  save: (values: EntryValues) => void,
): TypedTagCheck {
  const { getValues, setValue } = useFormContext<EntryValues>();
  const [question, setQuestion] = useState<TagQuestionProps | null>(null);

  function saveWithTag(name: string): void {
    setQuestion(null);
    setValue('tagNames', withTag(getValues('tagNames'), name, tags));
    setValue('typedTag', '');
    save(getValues());
  }

  function check(values: EntryValues): void {
    const typed = values.typedTag.trim();
    if (typed === '') {
      return save(values);
    }
    const known = [...namesOnOffer(tags), ...values.tagNames];
    const completions = completionsOf(known, typed);
    if (completions.length === 0) {
      return saveWithTag(typed);
    }
    setQuestion({
      typed,
      completions,
      onChoose: saveWithTag,
      onCancel: () => setQuestion(null),
    });
  }

  return { check, question };
}
