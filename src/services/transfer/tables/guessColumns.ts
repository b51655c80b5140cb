import type { ColumnRole, TableChoices } from '@/types/import';
import { fold } from '@/utils/text/fold';
import { dayTextOf, readDays } from '../rows/readDates';

/** What a header may call each role, folded. The surer names come first. */
const HEADER_NAMES: Record<ColumnRole, RegExp[]> = {
  date: [
    /date|datum|fecha|^data$|дата|日付|日期|날짜/,
    /^(day|dia|jour|when|timestamp|created)/,
  ],
  time: [
    /^(time|timeofday|zeit|uhrzeit|hora|heure|ora|tijd|время|時刻|时间|시간)$/,
  ],
  mood: [
    /^(mood|feeling|emotion)s?$/,
    /mood(?!y)|feeling|emotion|stimmung|gefuhl|humeur|humor|animo|umore|настроение|気分|心情|기분/,
    /feel|rating|score|level/,
  ],
  tags: [/tags|^tag$|activit|aktivit|actividad|context|label|categor|etiqu/],
  note: [
    /note|notiz|nota|comment|komment|coment|заметк|メモ|备注|메모/,
    /journal|diary|^text|entry|descri|thought|remark|memo/,
  ],
};

/** A column's name as sources and guesses know it: "Tags (People)" is `tagspeople`. */
export function columnKey(name: string): string {
  return fold(name).replace(/[^\p{L}\p{N}]/gu, '');
}

/** The roles that a header's names suggest, each in a column of its own. */
export function rolesByName(
  header: string[],
  taken: TableChoices = {},
): TableChoices {
  const keys = header.map(columnKey);
  const roles = { ...taken };
  for (const role of Object.keys(HEADER_NAMES) as ColumnRole[]) {
    for (const name of HEADER_NAMES[role]) {
      const used = Object.values(roles);
      const column = keys.findIndex(
        (key, n) => name.test(key) && !used.includes(n),
      );
      if (column >= 0) {
        roles[role] ??= column;
      }
    }
  }
  return roles;
}

/** Gives a function that tells which cells of these rows are dates. */
export function dateSpotter(rows: string[][]): (cell: string) => boolean {
  const days = readDays(rows.flat().map(dayTextOf));
  return cell => {
    const day = days.get(dayTextOf(cell));
    return Boolean(day?.dayFirst ?? day?.monthFirst);
  };
}

const isTime = (cell: string): boolean => /^\D{0,3}\d\d?:\d\d/.test(cell);

/** Guesses by the header's names, and the date and the time also by the first rows' values. */
export function guessColumns(header: string[], rows: string[][]): TableChoices {
  const named = rolesByName(header);
  const holding = (test: (cell: string) => boolean): number[] =>
    [...header.keys()].filter(
      n => rows.filter(cells => test(cells[n] ?? '')).length > rows.length / 2,
    );
  const byValue: TableChoices = {};
  for (const [role, columns] of [
    ['date', holding(dateSpotter(rows))],
    ['time', holding(isTime)],
  ] as const) {
    const column = columns.find(n => n === named[role]) ?? columns[0];
    if (column !== undefined) {
      byValue[role] = column;
    }
  }
  // Times in a column with another name may be hours of sleep.
  if (header[byValue.time ?? -1]?.trim()) {
    delete byValue.time;
  }
  return rolesByName(header, byValue);
}
