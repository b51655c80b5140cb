import type { SqlValue } from '@/services/db/types';
import type { PositionBounds } from './position';

/** One thing asked of an entry. Any of its parts is enough to meet it. */
export interface Condition {
  /** Folded text, anywhere in the note. */
  text?: string;
  tagIds?: string[];
  leafIds?: string[];
  span?: PositionBounds | null;
}

export type Direction = 'older' | 'newer';

/** The part of the journal that is still to be read, and from which end. */
export interface Stretch extends PositionBounds {
  direction: Direction;
}

/** Adds a parameter to the statement being written, and gives its placeholder. */
export type Bind = (value: SqlValue) => string;

/** A way of listing, from indexes alone, every entry that may meet a condition. */
export interface Source extends Omit<Condition, 'text'> {
  trigrams: string[];
}

/** Past these, one more look-up costs more than it narrows. */
const MOST_TRIGRAMS = 8;
const MOST_SOURCES = 6;

const FOLDED_NOTE =
  '(SELECT folded_note FROM notes WHERE id = entries.note_id)';

export const ORDER: Record<Direction, string> = { older: 'DESC', newer: 'ASC' };

/** Each run of three characters. A shorter text has none. */
function trigramsOf(text: string): string[] {
  const letters = [...text];
  return letters.slice(2).map((_, at) => letters.slice(at, at + 3).join(''));
}

function isNoteOnly({ tagIds, leafIds, span }: Source): boolean {
  return !tagIds?.length && !leafIds?.length && !span;
}

/** Words that only a note can hold share a source, so that FTS5 intersects them. */
export function sourcesFor(conditions: Condition[]): Source[] {
  const sources = conditions.flatMap(({ text = '', ...rest }) => {
    const trigrams = trigramsOf(text);
    return text && trigrams.length === 0 ? [] : { ...rest, trigrams };
  });
  const trigrams = sources.filter(isNoteOnly).flatMap(each => each.trigrams);
  return [
    ...(trigrams.length > 0 ? [{ trigrams }] : []),
    ...sources.filter(source => !isNoteOnly(source)),
  ].slice(0, MOST_SOURCES);
}

function isOneOf(ids: string[], bind: Bind): string {
  const [only] = ids;
  return only !== undefined && ids.length === 1
    ? `= ${bind(only)}`
    : `IN (SELECT value FROM json_each(${bind(JSON.stringify(ids))}))`;
}

function isWithin({ first, last }: PositionBounds, bind: Bind): string {
  return `BETWEEN ${bind(first)} AND ${bind(last)}`;
}

/** Neighbouring runs overlap, so every other one is enough. In quotes, nothing is FTS5 syntax. */
function matchAll(trigrams: string[]): string {
  const step = Math.max(2, Math.ceil(trigrams.length / MOST_TRIGRAMS));
  return trigrams
    .filter((_, index) => index % step === 0 || index === trigrams.length - 1)
    .map(trigram => `"${trigram.replaceAll('"', '""')}"`)
    .join(' ');
}

/**
 * Selects the first `size` positions that a source lists, or without one any
 * entries, with what `meetsAll` reads of them. Repeats stay in: with DISTINCT,
 * SQLite reads each list to its end.
 */
export function selectPositions(
  source: Source | null,
  stretch: Stretch,
  size: number,
  bind: Bind,
): string {
  const firstFew = `ORDER BY 1 ${ORDER[stretch.direction]} LIMIT ${size}`;
  const inStretch = isWithin(stretch, bind);
  const from = (table: string, test: string): string =>
    `SELECT position FROM ${table} WHERE position ${inStretch} AND ${test}`;
  if (!source) {
    return `SELECT position, note_id, emotion_id FROM entries
      WHERE position ${inStretch} ${firstFew}`;
  }

  const { trigrams, tagIds, leafIds, span } = source;
  const lists = [
    trigrams.length &&
      `SELECT rowid AS position FROM note_index(${bind(matchAll(trigrams))})
        WHERE rowid ${inStretch}`,
    tagIds?.length && from('entry_tags', `tag_id ${isOneOf(tagIds, bind)}`),
    leafIds?.length &&
      from(
        'entries INDEXED BY entries_by_emotion',
        `emotion_id ${isOneOf(leafIds, bind)}`,
      ),
    span &&
      `SELECT position FROM entries INDEXED BY entries_by_position WHERE position ${isWithin(
        {
          first: Math.max(span.first, stretch.first),
          last: Math.min(span.last, stretch.last),
        },
        bind,
      )}`,
  ].filter(Boolean);
  return `${lists
    .map(list => `SELECT position FROM (${list} ${firstFew})`)
    .join(' UNION ALL ')} ${firstFew}`;
}

/** A test of the row of `entries` at `position`. */
export function meetsAll(
  conditions: Condition[],
  position: string,
  bind: Bind,
): string {
  const tests = conditions.map(({ text, tagIds, leafIds, span }) =>
    [
      span && `${position} ${isWithin(span, bind)}`,
      leafIds?.length && `entries.emotion_id ${isOneOf(leafIds, bind)}`,
      text && `instr(${FOLDED_NOTE}, ${bind(text)})`,
      tagIds?.length &&
        `EXISTS (SELECT 1 FROM entry_tags
          WHERE position = ${position} AND tag_id ${isOneOf(tagIds, bind)})`,
    ]
      .filter(Boolean)
      .join(' OR '),
  );
  return ['true', ...tests].map(test => `(${test})`).join(' AND ');
}
