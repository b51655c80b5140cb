import { LEAVES } from '@/utils/emotions/catalogue';
import { ID_PATTERN } from '../format';
import { readStamp } from '../readStamp';
import { leavesForWord } from './moods';
import type { TableSource } from './types';

/** The apostrophe that keeps a spreadsheet from running a value as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@\t\r])/;

/** A tag's name, up to a `;` that has no backslash. */
const ESCAPED_NAME = /(?:\\[;\\]|[^;])+/g;

export const huefeltCsv: TableSource = {
  app: {
    id: 'huefelt',
    name: 'Huefelt',
    likelyLeaves(mood) {
      const leaf = LEAVES.find(({ name }) => name === mood);
      return leaf ? [leaf.id] : leavesForWord(mood);
    },
  },
  needs: ['id', 'occurredat', 'leaf'],
  knows: /^(primary|secondary|tags|note)$/,
  isExact: true,
  date: cell => cell('occurredat'),
  read(cell) {
    const value = (column: string): string =>
      cell(column).replace(FORMULA_GUARD, '');
    const names = value('tags').match(ESCAPED_NAME) ?? [];
    return {
      id: ID_PATTERN.exec(value('id').trim().toLowerCase())?.[0],
      stamp: readStamp(cell('occurredat').trim()) ?? undefined,
      moods: [cell('leaf')],
      tags: names.map(name => name.replace(/\\([;\\])/g, '$1')),
      note: value('note'),
    };
  },
};
