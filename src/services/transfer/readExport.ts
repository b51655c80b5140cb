import type * as z from 'zod/mini';
import { stepOf } from '@/services/db/progress';
import type { ByteSource } from '@/types/files';
import type { Progress } from '@/types/import';
import type { JournalData } from '@/types/journal';
import { RuleError } from '@/utils/errors';
import { isLocalDate } from '@/utils/time/calendar';
import { formatNumber } from '@/utils/time/format';
import { entrySchema, tagSchema } from './exportSchema';
import { openFile, OPENED } from './files/openFile';
import { SCHEMA_VERSION } from './format';
import { forEachPaced } from './forEachPaced';
import { NOT_A_JOURNAL } from './refusals';

function fieldOf(record: unknown, key: string): unknown {
  return (record as Record<string, unknown> | null | undefined)?.[key];
}

/** Whether JSON claims to be Huefelt's. */
export function isExport(root: unknown): boolean {
  return fieldOf(root, 'schemaVersion') !== undefined;
}

function checkVersion(root: unknown): void {
  const stated = fieldOf(root, 'schemaVersion');
  const version = typeof stated === 'string' ? Number(stated) : stated;
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new RuleError(
      `This file is from a newer version of Huefelt (schemaVersion ${version}). Update the app to import it.`,
    );
  }
  if (version !== 1 && version !== SCHEMA_VERSION) {
    throw new RuleError(
      Array.isArray(fieldOf(root, 'entries'))
        ? `This file's schemaVersion must be 1 or ${SCHEMA_VERSION}.`
        : NOT_A_JOURNAL,
    );
  }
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
  const check = (record: unknown, index: number): void => {
    const { data, error } = schema.safeParse(record);
    const issue = error?.issues[0];
    if (issue) {
      const date = fieldOf(record, 'localDate');
      const day =
        typeof date === 'string' && isLocalDate(date) ? ` (${date})` : '';
      const field = issue.path.length > 0 ? `: ${String(issue.path[0])}` : '';
      throw new RuleError(
        `${noun} ${formatNumber(index + 1)}${day}${field} ${issue.message}.`,
      );
    }
    list[index] = data;
  };
  await forEachPaced(list, check, onProgress);
  return list;
}

/** Checks a whole export's JSON. What is wrong with it is a `RuleError`. */
export async function checkExport(
  root: unknown,
  onProgress?: Progress,
): Promise<JournalData> {
  checkVersion(root);
  const tags = await checkList(root, ['tags', 'Tag'], tagSchema);
  const entries = await checkList(
    root,
    ['entries', 'Entry'],
    entrySchema(tags),
    onProgress,
  );
  return { entries, tags };
}

/** Reads and checks a file that has to be Huefelt's JSON, such as a backup. */
export async function readExport(
  file: ByteSource,
  onProgress?: Progress,
): Promise<JournalData> {
  const { json } = await openFile(file, stepOf(onProgress, 0, OPENED));
  return checkExport(json, stepOf(onProgress, OPENED, 1));
}
