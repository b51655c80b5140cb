import type { Entry, EntryInput } from '@/types/journal';
import { isLeafId } from '@/utils/emotions/catalogue';
import {
  ALSO_FEELING_LIMIT,
  noteProblem,
  storableTime,
  timeProblem,
  wordProblem,
} from '@/utils/entry/entryRules';
import { RuleError } from '@/utils/errors';
import { wallDate } from '@/utils/time/stamps';

// From what a form holds to the entries that Save stores.

type Feeling = Pick<Entry, 'id' | 'emotionId' | 'word'>;

/** A feeling as it is stored: its word trimmed, or absent if it is blank. */
function toFeeling({ id, emotionId, word: typed }: Feeling): Feeling {
  const word = typed?.trim();
  return word ? { id, emotionId, word } : { id, emotionId };
}

function feelingsOf(form: EntryInput): Feeling[] {
  return [form, ...(form.alsoFeeling ?? [])].map(toFeeling);
}

function feelingsProblem(feelings: Feeling[]): string | null {
  if (!feelings.every(({ emotionId }) => isLeafId(emotionId))) {
    return 'Choose a feeling from the wheel';
  }
  if (feelings.length > 1 + ALSO_FEELING_LIMIT) {
    return `You can add up to ${ALSO_FEELING_LIMIT} more feelings`;
  }
  return feelings.map(({ word }) => wordProblem(word)).find(Boolean) ?? null;
}

/** Throws a `RuleError` if the form cannot be saved. `saved` is the entry that it edits. */
export function checkInput(form: EntryInput, saved?: Entry): void {
  const problem =
    feelingsProblem(feelingsOf(form)) ??
    timeProblem(form.occurredAt, saved?.occurredAt) ??
    noteProblem(form.note);
  if (problem) {
    throw new RuleError(problem);
  }
}

export function changesNothing(form: EntryInput, saved: Entry): boolean {
  return (
    form.emotionId === saved.emotionId &&
    toFeeling(form).word === saved.word &&
    form.occurredAt === saved.occurredAt &&
    form.note === saved.note &&
    form.newTagNames.length === 0 &&
    form.tagIds.length === saved.tagIds.length &&
    form.tagIds.every(id => saved.tagIds.includes(id))
  );
}

/** The `updatedAt` of an entry's next version, which outranks this one even if the clock has gone back. */
export function nextUpdatedAt({ updatedAt }: Entry): string {
  return storableTime(Math.max(Date.now(), Date.parse(updatedAt) + 1));
}

function toEntry(
  feeling: Feeling,
  { occurredAt, note, tagIds }: EntryInput,
  createdAt: string,
  updatedAt = createdAt,
): Entry {
  const localDate = wallDate(occurredAt);
  return {
    ...feeling,
    occurredAt,
    localDate,
    note,
    tagIds,
    createdAt,
    updatedAt,
  };
}

/** The entry of the form's first feeling. `saved` is the version that it replaces. */
export function mainEntryOf(form: EntryInput, saved?: Entry): Entry {
  return saved
    ? toEntry(toFeeling(form), form, saved.createdAt, nextUpdatedAt(saved))
    : toEntry(toFeeling(form), form, storableTime(Date.now()));
}

/**
 * An entry, with no note, for each of a new form's other feelings. Each is created
 * a millisecond before the last, so that `main` wins a tie for the day's colour.
 */
export function otherEntriesOf(form: EntryInput, main: Entry): Entry[] {
  return (form.alsoFeeling ?? []).map((feeling, n) =>
    toEntry(
      toFeeling(feeling),
      { ...form, note: '' },
      storableTime(Date.parse(main.createdAt) - 1 - n),
    ),
  );
}
