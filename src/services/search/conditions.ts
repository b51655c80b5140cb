import { boundsOf } from '@/services/repos/position';
import type { Condition } from '@/services/repos/searchSql';
import type { SearchQuery } from '@/types/search';
import { leafIdsOf } from '@/utils/emotions/emotionChoice';
import { EMOTIONS } from '@/utils/emotions/catalogue';
import { RuleError } from '@/utils/errors';
import { fold } from '@/utils/text/fold';
import { datesNamedBy, parseKeywords } from '@/utils/search/keywords';

/** Well inside the depth of expression that SQLite accepts. */
const MOST_KEYWORDS = 200;

const EMOTION_NAMES = EMOTIONS.map(withFoldedName);

export interface Named {
  id: string;
  name: string;
}

export function withFoldedName({ id, name }: Named): Named {
  return { id, name: fold(name) };
}

/**
 * Everything that a query asks of an entry, bar its date range. Names are few,
 * so they are matched here and only their ids are looked up.
 */
export async function conditionsOf(
  query: SearchQuery,
  tagNames: () => Promise<Named[]>,
): Promise<Condition[]> {
  const keywords = parseKeywords(query.text);
  if (keywords.length > MOST_KEYWORDS) {
    throw new RuleError(`Search for up to ${MOST_KEYWORDS} words at a time.`);
  }
  const tags = keywords.length > 0 ? await tagNames() : [];

  const ofKeyword = (text: string): Condition => {
    const dates = datesNamedBy(text);
    const emotions = EMOTION_NAMES.filter(({ name }) => name.startsWith(text));
    return {
      text,
      tagIds: tags
        .filter(({ name }) => name.includes(text))
        .map(({ id }) => id),
      leafIds: leafIdsOf(emotions.map(({ id }) => id)),
      span: dates && boundsOf(dates),
    };
  };

  return [
    ...(query.emotionIds.length > 0
      ? [{ leafIds: leafIdsOf(query.emotionIds) }]
      : []),
    ...query.tagIds.map(id => ({ tagIds: [id] })),
    ...keywords.map(ofKeyword),
  ];
}
