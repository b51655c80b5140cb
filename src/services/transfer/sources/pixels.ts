import * as z from 'zod/mini';
import { readYearFirst } from '../rows/readDates';
import { FIVE_STEPS } from './moods';
import { noteFrom } from './notes';
import type { JsonSource, SourceApp } from './types';

const PIXELS: SourceApp = {
  id: 'pixels',
  name: 'Pixels',
  likelyLeaves: score => FIVE_STEPS[5 - Number(score)] ?? [],
};

const names = z.nullish(z.array(z.string()));

/** The oldest files have one `mood` and its `emotions`, in place of `scores` and `tags`. */
const pixelSchema = z.object({
  date: z.string(),
  type: z.optional(z.string()),
  scores: z.nullish(z.array(z.number())),
  mood: z.nullish(z.number()),
  notes: z.nullish(z.string()),
  tags: z.nullish(z.array(z.object({ entries: names }))),
  emotions: names,
});

function isPixel(record: unknown): boolean {
  const pixel = pixelSchema.safeParse(record).data;
  return Boolean(pixel?.scores ?? (pixel?.mood && pixel.emotions));
}

export const pixels: JsonSource = json =>
  Array.isArray(json) && json.slice(0, 10).some(isPixel)
    ? {
        app: PIXELS,
        records: json,
        read(record, leaveBehind) {
          const { type = 'Mood', ...pixel } = pixelSchema.parse(record);
          if (type.toLowerCase() !== 'mood') {
            leaveBehind('pixels that are not moods');
            return null;
          }
          const groups = pixel.tags ?? [{ entries: pixel.emotions }];
          return {
            date: readYearFirst(pixel.date),
            moods: (pixel.scores ?? [pixel.mood ?? '']).map(String),
            tags: groups.flatMap(({ entries }) => entries ?? []),
            note: noteFrom(pixel.notes),
          };
        },
      }
    : null;
