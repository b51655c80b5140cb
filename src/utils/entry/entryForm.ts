import type { Draft, Entry, EntryInput, Tag } from '@/types/journal';
import type { LocalDate, Stamp } from '@/types/time';
import {
  stampOf,
  startingWhen,
  whenOf,
  type KnownTimes,
  type When,
} from './entryTime';
import { withName } from '@/utils/tags/tagChoices';
import { tagNameProblem } from '@/utils/tags/tagName';

export interface EntryValues {
  emotionId: string;
  when: When;
  /** The chosen tags, whether or not they exist yet. */
  tagNames: string[];
  /** What is in the tag field. It counts as chosen, even without Enter. */
  typedTag: string;
  note: string;
}

/** What a form starts from. None of it changes while the form is open. */
export interface InitialForm {
  id: string;
  isEdit: boolean;
  isDraft: boolean;
  times: KnownTimes;
  /** The journal's tags, the most recently used first. */
  tags: Tag[];
  values: EntryValues;
  /** The values that can be left with nothing lost. A new entry's draft has none. */
  untouched: EntryValues | null;
}

interface Start {
  id: string;
  now: Stamp;
  emotionId: string;
  date?: LocalDate;
}

export function openNew(
  { id, now, emotionId, date }: Start,
  tags: Tag[],
): InitialForm {
  const when = startingWhen(now, date);
  const values = { emotionId, when, tagNames: [], typedTag: '', note: '' };
  return {
    id,
    isEdit: false,
    isDraft: false,
    times: { opened: stampOf(when, { opened: now }) ?? now },
    tags,
    values,
    untouched: values,
  };
}

function valuesOf(source: Entry | Draft, tags: Tag[]): EntryValues {
  const newNames = 'newTagNames' in source ? source.newTagNames : [];
  return {
    emotionId: source.emotionId,
    when: whenOf(source.occurredAt),
    tagNames: [
      ...source.tagIds.flatMap(id => tags.find(t => t.id === id)?.name ?? []),
      ...newNames.filter(name => !tagNameProblem(name)),
    ],
    typedTag: newNames.find(tagNameProblem) ?? '',
    note: source.note,
  };
}

/** Opens the draft if there is one, or else the entry. Null if there is neither. */
export function openStored(
  draft: Draft | null,
  entry: Entry | null,
  tags: Tag[],
): InitialForm | null {
  const source = draft ?? entry;
  return (
    source && {
      id: source.id,
      isEdit: entry !== null,
      isDraft: draft !== null,
      times: { opened: source.occurredAt, saved: entry?.occurredAt },
      tags,
      values: valuesOf(source, tags),
      untouched: entry && valuesOf(entry, tags),
    }
  );
}

/** Whether leaving the form would lose something. */
export function isUnsaved(
  values: EntryValues,
  { untouched }: InitialForm,
): boolean {
  return (
    !untouched ||
    values.emotionId !== untouched.emotionId ||
    values.when.date !== untouched.when.date ||
    values.when.time !== untouched.when.time ||
    values.note !== untouched.note ||
    values.typedTag.trim() !== '' ||
    values.tagNames.length !== untouched.tagNames.length ||
    values.tagNames.some(name => !untouched.tagNames.includes(name))
  );
}

/** While the fields name no moment, which stops a Save, a draft keeps the time it opened with. */
export function toInput(
  { emotionId, when, tagNames, typedTag, note }: EntryValues,
  { id, times, tags }: InitialForm,
): EntryInput {
  const names = withName(tagNames, typedTag.trim()).filter(name => name !== '');
  const ids = new Map(tags.map(tag => [tag.name, tag.id]));
  return {
    id,
    emotionId,
    occurredAt: stampOf(when, times) ?? times.opened,
    note,
    tagIds: names.flatMap(name => ids.get(name) ?? []),
    newTagNames: names.filter(name => !ids.has(name)),
  };
}
