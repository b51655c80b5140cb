import { leavesForWord } from './moods';
import { noteFrom } from './notes';
import type { TableSource } from './types';

const TAG_COLUMNS = ['tagspeople', 'tagsplaces', 'tagsevents'];

/** A reflection or a takeaway is plain text, or a JSON list of texts. */
function textsIn(cell: string): string[] {
  try {
    const list: unknown[] = cell.trim().startsWith('[')
      ? JSON.parse(cell)
      : [cell];
    return list.every(item => typeof item === 'string') ? list : [cell];
  } catch {
    return [cell];
  }
}

export const howWeFeel: TableSource = {
  app: {
    id: 'how-we-feel',
    name: 'How We Feel',
    likelyLeaves: leavesForWord,
    isNewestFirst: true,
  },
  needs: ['date', 'mood', 'tagspeople'],
  knows:
    /^(tags(key|places|events)|moodkey|locale$|notes$|reflections$|takeaways$)/,
  date: cell => cell('date'),
  read: cell => ({
    moods: cell('mood').split(';'),
    tags: TAG_COLUMNS.flatMap(column => cell(column).split(';')),
    note: noteFrom(
      cell('notes'),
      textsIn(cell('reflections')).join('\n'),
      textsIn(cell('takeaways')).join('\n'),
    ),
  }),
};
