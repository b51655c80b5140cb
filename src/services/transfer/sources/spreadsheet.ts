import { leavesForWord } from './moods';
import { noteFrom } from './notes';
import type { TableSource } from './types';

/** Parts a list. The comma of a number such as 3,5 does not. */
const LIST_SEPARATOR = /[;|\n]|,(?!\d+\s*$)/;

/** Any other table. Its columns go by the roles that the user gave them. */
export const spreadsheet: TableSource = {
  app: {
    id: 'spreadsheet',
    name: 'a spreadsheet',
    likelyLeaves: leavesForWord,
  },
  needs: ['date', 'time', 'mood', 'tags', 'note'],
  date: cell => cell('date'),
  time: cell => cell('time'),
  read: cell => ({
    moods: cell('mood').split(LIST_SEPARATOR),
    tags: cell('tags').split(/[;|\n,]/),
    note: noteFrom(cell('note')),
  }),
};
