import type { SqlValue } from '@/services/db/types';
import { MONTH, PART_OF_DAY, WEEKDAY } from '../entryClock';
import type { PositionBounds } from '../position';
import type { Bind, Condition, Criteria } from './types';

const FOLDED_TEXT =
  '(SELECT folded_text FROM notes WHERE id = entries.note_id)';

export function isWithin({ first, last }: PositionBounds, bind: Bind): string {
  return `BETWEEN ${bind(first)} AND ${bind(last)}`;
}

function isOneOf(values: SqlValue[], bind: Bind): string {
  const [only] = values;
  return only !== undefined && values.length === 1
    ? `= ${bind(only)}`
    : `IN (SELECT value FROM json_each(${bind(JSON.stringify(values))}))`;
}

/** The `+` makes SQLite read the entry's few links, and not look up each of what may be hundreds of tags. */
function hasAnyTag(tagIds: string[], bind: Bind): string {
  return `EXISTS (SELECT 1 FROM entry_tags
    WHERE position = entries.position AND +tag_id ${isOneOf(tagIds, bind)})`;
}

function isInPartsOfDay(parts: Criteria['partsOfDay'], bind: Bind): string {
  const names = parts.map(part => part ?? '');
  return `ifnull(${PART_OF_DAY}, '') ${isOneOf(names, bind)}`;
}

/** The cheapest parts come first. */
function meets(
  { text, tagIds, leafIds, dates }: Condition,
  bind: Bind,
): string {
  const parts = [
    dates && `entries.position ${isWithin(dates, bind)}`,
    leafIds?.length && `entries.emotion_id ${isOneOf(leafIds, bind)}`,
    text && `instr(${FOLDED_TEXT}, ${bind(text)})`,
    tagIds?.length && hasAnyTag(tagIds, bind),
  ];
  return `(${parts.filter(Boolean).join(' OR ')})`;
}

/** An expression that is true for a row of `entries` that meets all the criteria. */
export function isMatch(criteria: Criteria, bind: Bind): string {
  const { conditions, withoutTagIds, months, weekdays, partsOfDay } = criteria;
  const tests = [
    months.length && `${MONTH} ${isOneOf(months, bind)}`,
    weekdays.length && `${WEEKDAY} ${isOneOf(weekdays, bind)}`,
    partsOfDay.length && isInPartsOfDay(partsOfDay, bind),
    withoutTagIds.length && `NOT ${hasAnyTag(withoutTagIds, bind)}`,
    ...conditions.map(condition => meets(condition, bind)),
  ];
  return tests.filter(Boolean).join(' AND ') || 'true';
}
