import { boundsOf } from '@/services/repos/position';
import type { Condition, Criteria } from '@/services/repos/search/types';
import type { SearchQuery } from '@/types/search';
import { EMOTIONS } from '@/utils/emotions/catalogue';
import { leafIdsOf } from '@/utils/emotions/emotionChoice';
import { RuleError } from '@/utils/errors';
import { datesOfKeywords } from '@/utils/search/dateKeywords';
import {
  findInEmotionName,
  hashtagOf,
  parseKeywords,
} from '@/utils/search/keywords';
import type { FoldedTag } from './foldedTags';

/** Well inside the depth of expression that SQLite accepts. */
const MOST_KEYWORDS = 200;

const idOf = ({ id }: { id: string }): string => id;

/** `#work` is the tag work. With no such tag it may be half typed, and is each tag that starts so. */
function tagsOfHashtag(keyword: string, tags: FoldedTag[]): FoldedTag[] {
  const typed = hashtagOf(keyword);
  const starting = typed ? tags.filter(tag => tag.name.startsWith(typed)) : [];
  const whole = starting.filter(({ name }) => name === typed);
  return whole.length > 0 ? whole : starting;
}

/**
 * Turns a query into what SQL can test. The names of tags and emotions are few,
 * so they are matched here and only their ids are looked up.
 */
export async function criteriaOf(
  query: SearchQuery,
  readTags: () => Promise<FoldedTag[]>,
): Promise<Criteria> {
  const keywords = parseKeywords(query.text);
  if (keywords.length > MOST_KEYWORDS) {
    throw new RuleError(`Search for up to ${MOST_KEYWORDS} words at a time.`);
  }
  const tags = keywords.length > 0 ? await readTags() : [];
  const dates = datesOfKeywords(keywords).map(days => days && boundsOf(days));

  const ofKeyword = (text: string, index: number): Condition => ({
    text,
    tagIds: [
      ...tags.filter(({ name }) => name.includes(text)),
      ...tagsOfHashtag(text, tags),
    ].map(idOf),
    leafIds: leafIdsOf(
      EMOTIONS.filter(
        ({ name }) => findInEmotionName(name, text).length > 0,
      ).map(idOf),
    ),
    dates: dates[index],
  });

  return {
    ...query,
    conditions: [
      ...(query.emotionIds.length > 0
        ? [{ leafIds: leafIdsOf(query.emotionIds) }]
        : []),
      ...query.tagIds.map(id => ({ tagIds: [id] })),
      ...keywords.map(ofKeyword),
    ],
  };
}
