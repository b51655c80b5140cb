import * as z from 'zod/mini';
import { readStamp } from '../readStamp';
import { readYearFirst } from '../rows/readDates';
import { leavesForWord, NEUTRAL } from './moods';
import { noteFrom } from './notes';
import type { JsonSource, SourceApp } from './types';

const RATINGS = new Map([
  ['extremely good', ['excited']],
  ['very good', ['cheerful']],
  ['good', ['content']],
  ['neutral', NEUTRAL],
  ['bad', ['disappointed']],
  ['very bad', ['drained']],
  ['extremely bad', ['helpless']],
]);

const PIXY: SourceApp = {
  id: 'pixy',
  name: 'Pixy',
  likelyLeaves: mood => RATINGS.get(mood) ?? leavesForWord(mood),
};

const text = z.nullish(z.string());
const list = z.nullish(z.array(z.unknown()));
const tags = z.nullish(z.array(z.object({ id: z.unknown(), title: text })));

/** The oldest files hold their items by date. */
const fileSchema = z.object({
  items: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]),
  tags,
  settings: z.nullish(z.object({ tags })),
});

const itemSchema = z.object({
  date: z.string(),
  dateTime: text,
  rating: z.string(),
  emotions: z.nullish(z.array(z.string())),
  message: text,
  tags,
  photos: list,
  people: list,
  sleep: z.nullish(z.object({ quality: text })),
  menstruation: z.optional(z.unknown()),
  location: z.optional(z.unknown()),
});

export const pixy: JsonSource = json => {
  const file = fileSchema.safeParse(json).data;
  const records = Object.values(file?.items ?? []);
  if (!records.slice(0, 10).some(item => itemSchema.safeParse(item).success)) {
    return null;
  }
  const known = file?.tags ?? file?.settings?.tags;
  const titles = new Map(known?.map(({ id, title }) => [id, title]));

  return {
    app: PIXY,
    records,
    read(record, leaveBehind) {
      const item = itemSchema.parse(record);
      const { sleep, people, menstruation, location } = item;
      leaveBehind('photo', item.photos?.length ?? 0);
      Object.entries({
        sleep: sleep?.quality,
        people: people?.length,
        menstruation,
        location,
      })
        .filter(([, value]) => value)
        .forEach(([thing]) => leaveBehind(thing));
      const moods = item.emotions?.length ? item.emotions : [item.rating];
      return {
        date: readYearFirst(item.date),
        instant: Date.parse(readStamp(item.dateTime?.trim() ?? '') ?? ''),
        moods: moods.map(mood => mood.replace(/_/g, ' ')),
        tags:
          item.tags?.map(tag => titles.get(tag.id) ?? tag.title ?? '') ?? [],
        note: noteFrom(item.message),
      };
    },
  };
};
