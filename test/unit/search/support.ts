import { createJournal } from '@/services/journal';
import { createSearch } from '@/services/search';
import { NO_FILTERS } from '@/utils/search/searchQuery';
import { openTestDatabase } from '../../support/database';

export const queryOf = query => ({
  ...NO_FILTERS,
  text: '',
  ...(typeof query === 'string' ? { text: query } : query),
});

export async function openSearch(path?) {
  const db = await openTestDatabase(path);
  const journal = createJournal({ db });
  const search = createSearch({ db, journal });
  let logged = 0;

  /** Every page from `start` to the end, as one list, newest first. */
  async function readOn(query, { start = null, limit, way = 'older' } = {}) {
    const pages = [];
    do {
      const page = await search.page(queryOf(query), { start, limit });
      pages[way === 'older' ? 'push' : 'unshift'](page.entries);
      start = page[way];
    } while (start);
    return pages.flat();
  }

  return {
    db,
    journal,
    search,
    readOn,
    log: ({ date = '2026-03-14', tags = [], ...fields } = {}) =>
      journal
        .save({
          id: `entry-${++logged}`,
          emotionId: 'numb',
          occurredAt: `${date}T12:${String(logged % 60).padStart(2, '0')}:00.000+00:00`,
          note: '',
          tagIds: [],
          newTagNames: tags,
          ...fields,
        })
        .then(result => result.entry),
    /** The ids that match, having checked that the count agrees. */
    async find(query) {
      const entries = await readOn(query);
      const { count } = await search.summary(queryOf(query));
      expect(count).toBe(entries.length);
      return entries.map(({ id }) => id);
    },
  };
}
