import * as z from 'zod/mini';
import { EARLIEST_DATE, LATEST_DATE } from '@/constants/limits';
import type { Entry, Tag } from '@/types/journal';
import { isLocalDate, yearOf } from '@/utils/time/calendar';
import { isLeafId } from '@/utils/emotions/catalogue';
import {
  noteProblem,
  storableTime,
  wordProblem,
} from '@/utils/entry/entryRules';
import { wallDate } from '@/utils/time/stamps';
import { tagNameProblem, visibleTagName } from '@/utils/tags/tagName';
import { ID_PATTERN } from './format';
import { readStamp } from './readStamp';
import { quoted } from './refusals';

// The entries and tags of an export. Each message follows the name of its field.

type Wording = { error: (issue: { input?: unknown }) => string };

function mustBe(kind: string): Wording {
  return {
    error: ({ input }) =>
      input === undefined || input === null ? 'is missing' : `must be ${kind}`,
  };
}

function isNot(kind: string): Wording {
  return { error: ({ input }) => `${quoted(input)} is not ${kind}` };
}

/** Holds a file to a rule that the forms follow. */
function obeys(
  problemWith: (value: string) => string | null,
): z.core.$ZodCheck<string> {
  return z.refine<string>(value => !problemWith(value), {
    error: ({ input }) => `can't be used. ${problemWith(String(input))}`,
  });
}

const text = z.string(mustBe('text'));
const trimmed = text.check(z.trim());
const lowerCase = trimmed.check(z.toLowerCase());
const id = lowerCase.check(z.regex(ID_PATTERN, isNot('an id')));

const stamp = z
  .pipe(
    trimmed,
    z.transform((input, { issues }) => {
      const value = readStamp(input);
      if (value === null) {
        const message = `${quoted(input)} is not a time with its UTC offset, such as 2026-03-14T20:00:00-07:00`;
        issues.push({ code: 'custom', input, message });
      }
      return value ?? z.NEVER;
    }),
  )
  .check(
    z.refine(
      value =>
        wallDate(value) >= EARLIEST_DATE && wallDate(value) <= LATEST_DATE,
      isNot(`between ${yearOf(EARLIEST_DATE)} and ${yearOf(LATEST_DATE)}`),
    ),
  );

const utcTime = z.pipe(
  stamp,
  z.transform(value => storableTime(Date.parse(value))),
);

// Some tools write a date as its midnight.
const day = trimmed.check(
  z.overwrite(value => value.replace(/[T ]00:00.*/, '')),
  z.refine(isLocalDate, isNot('a date such as 2026-03-14')),
);

const onItsDay = z.refine<{ localDate?: string | null; occurredAt: string }>(
  ({ localDate, occurredAt }) =>
    !localDate || localDate === wallDate(occurredAt),
  {
    path: ['occurredAt'],
    error:
      'is on another day than localDate. It must keep the UTC offset that it was logged at',
  },
);

export const tagSchema: z.ZodMiniType<Tag> = z.object(
  {
    id,
    name: trimmed.check(z.overwrite(visibleTagName), obeys(tagNameProblem)),
    createdAt: utcTime,
  },
  mustBe('an object'),
);

export function entrySchema(tags: Tag[]): z.ZodMiniType<Entry> {
  const known = new Set(tags.map(tag => tag.id));
  const tagId = id.check(
    z.refine(value => known.has(value), isNot("among the file's tags")),
  );
  const fields = z.object(
    {
      id,
      emotionId: lowerCase.check(
        z.refine(isLeafId, isNot('one of the 42 emotions')),
      ),
      occurredAt: stamp,
      localDate: z.nullish(day),
      word: z.nullish(trimmed.check(obeys(wordProblem))),
      note: z.nullish(text.check(obeys(noteProblem))),
      tagIds: z.nullish(z.array(tagId, mustBe('a list'))),
      createdAt: utcTime,
      updatedAt: utcTime,
    },
    mustBe('an object'),
  );
  return z.pipe(
    fields.check(onItsDay),
    z.transform(({ word, ...entry }) => ({
      ...entry,
      ...(word ? { word } : null),
      localDate: wallDate(entry.occurredAt),
      note: entry.note ?? '',
      tagIds: entry.tagIds ?? [],
    })),
  );
}

/** Why import would refuse this tag, or null. */
export function tagProblem(tag: Tag): string | null {
  const issue = tagSchema.safeParse(tag).error?.issues[0];
  return issue ? `${String(issue.path[0])} ${issue.message}` : null;
}
