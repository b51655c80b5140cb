import type { Draft, Entry, EntryInput, Tag } from '@/types/journal';
import type { ChosenFeeling } from '@/types/navigation';
import type { LocalDate, Stamp } from '@/types/time';
import { findName, withName } from '@/utils/tags/tagChoices';
import { tagNameProblem } from '@/utils/tags/tagName';
import {
  isSameWhen,
  stampOf,
  startingWhen,
  whenOf,
  type KnownTimes,
  type When,
} from './entryTime';
import { feelingsOf, type Feelings } from './feelings';

export interface EntryValues {
  feelings: Feelings;
  when: When;
  /** The chosen tags, whether or not they exist yet. */
  tagNames: string[];
  /** What is in the tag field, not yet chosen. */
  typedTag: string;
  note: string;
}

/** The state of the world when a form opens. */
export interface FormContext {
  now: Stamp;
  /** The journal's tags, the most recently used first. */
  tags: Tag[];
}

/** What a form starts from. None of it changes while the form is open. */
export interface InitialForm extends FormContext {
  id: string;
  isEdit: boolean;
  isDraft: boolean;
  times: KnownTimes;
  values: EntryValues;
  /** The values that can be left with nothing lost. A new entry's draft has none. */
  untouched: EntryValues | null;
}

/** The form of a new entry, for now or for an earlier `date`. */
export function openNew(
  { id, date, ...chosen }: ChosenFeeling & { id: string; date?: LocalDate },
  { now, tags }: FormContext,
): InitialForm {
  const feelings = feelingsOf({ ...chosen, isWordFromFinder: !!chosen.word });
  const when = startingWhen(now, date);
  const values = { feelings, when, tagNames: [], typedTag: '', note: '' };
  return {
    id,
    isEdit: false,
    isDraft: false,
    now,
    times: { opened: stampOf(when, { opened: now }) ?? now },
    tags,
    values,
    untouched: values,
  };
}

function valuesOf(source: Entry | Draft, tags: Tag[]): EntryValues {
  const { newTagNames = [], typedTag }: Partial<Draft> = source;
  return {
    feelings: feelingsOf(source),
    when: whenOf(source.occurredAt),
    tagNames: [
      ...source.tagIds.flatMap(id => tags.find(t => t.id === id)?.name ?? []),
      ...newTagNames.filter(name => !tagNameProblem(name)),
    ],
    // A draft of 1.0.0 lists the tag field's text among its new names.
    typedTag: typedTag ?? newTagNames.find(tagNameProblem) ?? '',
    note: source.note,
  };
}

/** The form of a draft if there is one, or else of the entry. Null if there is neither. */
export function openStored(
  draft: Draft | null,
  entry: Entry | null,
  { now, tags }: FormContext,
): InitialForm | null {
  const source = draft ?? entry;
  return (
    source && {
      id: source.id,
      isEdit: entry !== null,
      isDraft: draft !== null,
      now,
      times: { opened: source.occurredAt, saved: entry?.occurredAt },
      tags,
      // Once an entry is saved, its added feelings are entries of their own.
      values: valuesOf(
        entry && draft ? { ...draft, alsoFeeling: [] } : source,
        tags,
      ),
      untouched: entry && valuesOf(entry, tags),
    }
  );
}

/** Whether leaving the form would lose something. */
export function isUnsaved(
  { feelings, when, tagNames, typedTag, note }: EntryValues,
  { untouched }: InitialForm,
): boolean {
  return (
    !untouched ||
    feelings.emotionId !== untouched.feelings.emotionId ||
    feelings.word.trim() !== untouched.feelings.word.trim() ||
    feelings.alsoFeeling.length > 0 ||
    !isSameWhen(when, untouched.when) ||
    note !== untouched.note ||
    typedTag.trim() !== '' ||
    tagNames.length !== untouched.tagNames.length ||
    tagNames.some(name => !untouched.tagNames.includes(name))
  );
}

/** The chosen names with one more, spelt as its tag is if the journal has it. */
export function withTag(chosen: string[], name: string, tags: Tag[]): string[] {
  const existing = tags.map(tag => tag.name);
  return withName(chosen, findName(existing, name) ?? name.trim());
}

/** The form as the journal takes it. While the fields name no moment, which stops a Save, a draft keeps the time it opened with. */
export function toInput(
  { feelings, when, tagNames, typedTag, note }: EntryValues,
  { id, times, tags }: InitialForm,
): EntryInput {
  const ids = new Map(tags.map(tag => [tag.name, tag.id]));
  return {
    id,
    ...feelings,
    occurredAt: stampOf(when, times) ?? times.opened,
    note,
    tagIds: tagNames.flatMap(name => ids.get(name) ?? []),
    // The journal drops the names that it has. An Undo may have removed one since the form opened.
    newTagNames: tagNames,
    typedTag,
  };
}
