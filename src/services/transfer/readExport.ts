import type * as z from 'zod/mini';
import type { ByteSource } from '@/types/files';
import type { JournalData } from '@/types/journal';
import { isLocalDate } from '@/utils/time/calendar';
import { RuleError } from '@/utils/errors';
import { formatNumber } from '@/utils/time/format';
import { IMPORT_LIMIT_MB, SCHEMA_VERSION } from './format';
import { letScreenDraw } from './letScreenDraw';
import { type JsonFault, parseJson } from './parseJson';
import { entrySchema, tagSchema } from './records';
import type { Progress } from './types';

const ADVICE = 'Choose a file that Export JSON made';

const RECORDS_AT_ONCE = 1000;

/** How much of the time goes on parsing. The rest goes on checking. */
const PARSED = 0.5;

function fieldOf(record: unknown, key: string): unknown {
  return (record as Record<string, unknown> | null | undefined)?.[key];
}

function checkSize(bytes: number): void {
  if (bytes === 0) {
    throw new RuleError('This file is empty.');
  }
  const megabytes = Math.ceil(bytes / 1e6);
  if (megabytes > IMPORT_LIMIT_MB) {
    throw new RuleError(
      `This file is too large: ${formatNumber(megabytes)} MB, and the limit is ${IMPORT_LIMIT_MB} MB.`,
    );
  }
}

function checkVersion(root: unknown): void {
  const stated = fieldOf(root, 'schemaVersion');
  const version = typeof stated === 'string' ? Number(stated) : stated;
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new RuleError(
      `This file is from a newer version of Huefelt (schemaVersion ${version}). Update the app to import it.`,
    );
  }
  if (version !== SCHEMA_VERSION) {
    throw new RuleError(
      Array.isArray(fieldOf(root, 'entries'))
        ? `This file's schemaVersion must be ${SCHEMA_VERSION}.`
        : `This isn't a Huefelt export. ${ADVICE}.`,
    );
  }
}

function describeFault(fault: JsonFault, soFar: unknown): string {
  const entries = fieldOf(soFar, 'entries');
  const count = Array.isArray(entries) ? entries.length : 0;
  if (fault === 'encoding') {
    return `This file isn't UTF-8 text. ${ADVICE}, or save it again as UTF-8.`;
  }
  if (typeof soFar !== 'object') {
    return `This file isn't JSON. ${ADVICE}.`;
  }
  const where = count > 0 ? ` at or after entry ${formatNumber(count)}` : '';
  return fault === 'cut-off'
    ? `This file is cut off${where}. Copy or export it again.`
    : `This file is damaged or cut off: it isn't valid JSON${where}.`;
}

/** Checks a list in place, so that a long journal is not held twice. */
async function checkList<Item>(
  root: unknown,
  [key, noun]: [key: string, noun: string],
  schema: z.ZodMiniType<Item>,
  onProgress?: Progress,
): Promise<Item[]> {
  const list = fieldOf(root, key);
  if (!Array.isArray(list)) {
    throw new RuleError(`This file has no list of ${key}.`);
  }
  for (let index = 0; index < list.length; index++) {
    if (index > 0 && index % RECORDS_AT_ONCE === 0) {
      onProgress?.(index / list.length);
      await letScreenDraw();
    }
    const { data, error } = schema.safeParse(list[index]);
    const issue = error?.issues[0];
    if (issue) {
      const date = fieldOf(list[index], 'localDate');
      const day =
        typeof date === 'string' && isLocalDate(date) ? ` (${date})` : '';
      const field = issue.path.length > 0 ? `: ${String(issue.path[0])}` : '';
      throw new RuleError(
        `${noun} ${formatNumber(index + 1)}${day}${field} ${issue.message}.`,
      );
    }
    list[index] = data;
  }
  return list;
}

/** Reads and checks a whole export. What is wrong with it is a `RuleError`. */
export async function readExport(
  file: ByteSource,
  onProgress?: Progress,
): Promise<JournalData> {
  checkSize(file.size);
  const { value, fault } = await parseJson(file, done =>
    onProgress?.(done * PARSED),
  );
  if (fault) {
    throw new RuleError(describeFault(fault, value));
  }
  checkVersion(value);
  const tags = await checkList(value, ['tags', 'Tag'], tagSchema);
  const entries = await checkList(
    value,
    ['entries', 'Entry'],
    entrySchema(tags),
    done => onProgress?.(PARSED + done * (1 - PARSED)),
  );
  return { entries, tags };
}
