import { DAYLIO, plainText } from './daylio';
import { noteFrom } from './notes';
import type { TableSource } from './types';

export const daylioCsv: TableSource = {
  app: DAYLIO,
  needs: ['fulldate', 'time', 'mood', 'activities'],
  knows: /^(date|weekday|scales|notetitle|note)$/,
  date: cell => cell('fulldate'),
  time: cell => cell('time'),
  read: cell => ({
    moods: [cell('mood')],
    tags: cell('activities').split('|'),
    note: noteFrom(
      cell('notetitle'),
      plainText(cell('note')),
      cell('scales').replace(/\s+/g, ' '),
    ),
  }),
};

/** Its `date` is a day and a month's name, in the phone's language. */
export const oldestDaylioCsv: TableSource = {
  ...daylioCsv,
  needs: ['year', 'date', 'time', 'mood', 'activities'],
  date: cell => `${Number(cell('year')) || cell('year')} ${cell('date')}`,
};
