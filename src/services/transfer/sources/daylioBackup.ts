import * as z from 'zod/mini';
import { dateFrom } from '@/utils/time/calendar';
import { clockFrom } from '../rows/readClock';
import { DAYLIO, plainText, STANDARD_MOODS } from './daylio';
import { FIVE_STEPS, leavesForWord } from './moods';
import { noteFrom } from './notes';
import type { JsonSource, Moment } from './types';

const list = z.nullish(z.array(z.unknown()));
const text = z.nullish(z.string());

const backupSchema = z.object({
  dayEntries: z.array(z.unknown()),
  customMoods: z.array(
    z.object({ id: z.unknown(), custom_name: text, mood_group_id: z.int() }),
  ),
  tags: z.nullish(z.array(z.object({ id: z.unknown(), name: text }))),
});

const entrySchema = z.object({
  year: z.int(),
  month: z.int(),
  day: z.int(),
  hour: z.int(),
  minute: z.int(),
  datetime: z.optional(z.number()),
  mood: z.unknown(),
  tags: list,
  note_title: text,
  note: text,
  assets: list,
  scaleValues: list,
});

const QUARTER_HOUR = 15 * 60_000;

/** The file's own `timeZoneOffset` is often wrongly 0, so the offset is the wall clock's distance from the instant. */
function momentOf(entry: z.infer<typeof entrySchema>): Moment {
  const { year, month, day, hour, minute, datetime = NaN } = entry;
  const date = dateFrom(year, month, day);
  if (hour < 0) {
    return { date, instant: datetime };
  }
  const wall = Date.UTC(year, month, day, hour, minute);
  const offset = Math.round((wall - datetime) / QUARTER_HOUR) * 15;
  return {
    date,
    time: clockFrom(hour, minute),
    offset: Math.abs(offset) <= 14 * 60 ? offset : undefined,
  };
}

export const daylioBackup: JsonSource = json => {
  const backup = backupSchema.safeParse(json).data;
  if (!backup) {
    return null;
  }
  const moods = backup.customMoods.map(mood => ({
    id: mood.id,
    name: mood.custom_name?.trim() || STANDARD_MOODS[mood.mood_group_id - 1],
    leaves: FIVE_STEPS[mood.mood_group_id - 1] ?? [],
  }));
  const moodNames = new Map(moods.map(({ id, name }) => [id, name]));
  const tagNames = new Map(backup.tags?.map(({ id, name }) => [id, name]));

  function likelyLeaves(mood: string): string[] {
    const known = STANDARD_MOODS.includes(mood) ? [] : leavesForWord(mood);
    const ofItsGroup = moods.find(({ name }) => name === mood)?.leaves ?? [];
    return known.length > 0 ? known : ofItsGroup;
  }

  return {
    app: { ...DAYLIO, likelyLeaves },
    records: backup.dayEntries,
    read(record, leaveBehind) {
      const entry = entrySchema.parse(record);
      leaveBehind('photo', entry.assets?.length ?? 0);
      leaveBehind('scale value', entry.scaleValues?.length ?? 0);
      return {
        ...momentOf(entry),
        moods: [moodNames.get(entry.mood) ?? ''],
        tags: entry.tags?.map(id => tagNames.get(id) ?? '') ?? [],
        note: noteFrom(entry.note_title, plainText(entry.note ?? '')),
      };
    },
  };
};
