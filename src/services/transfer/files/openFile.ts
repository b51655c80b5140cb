import type { ByteSource } from '@/types/files';
import type { Progress } from '@/types/import';
import { RuleError } from '@/utils/errors';
import { sizeProblem } from '../format';
import { parseJson } from './parseJson';
import { bytePieces, textPieces } from './pieces';

/** How much of a check's time has passed once the file is open. */
export const OPENED = 0.5;

/** A file's JSON, or else the start of its text, by which a table is recognised. */
export interface OpenedFile {
  json?: unknown;
  head?: string;
}

const ZIP_SIGNATURE = 'PK\x03\x04';

async function firstText(file: ByteSource): Promise<string> {
  for await (const text of textPieces(bytePieces(file))) {
    if (text.trim()) {
      return text;
    }
  }
  throw new RuleError('This file is empty.');
}

/** Opens a file by what is in it. Its name is never asked. */
export async function openFile(
  file: ByteSource,
  onProgress: Progress,
): Promise<OpenedFile> {
  const start = file.size > 4 ? await file.read(0, 4) : [];
  if (String.fromCharCode(...start) === ZIP_SIGNATURE) {
    const { unpackDaylio } = await import('./unpackDaylio');
    const bytes = unpackDaylio(file, onProgress);
    return { json: await parseJson(textPieces(bytes)) };
  }

  const problem = sizeProblem(file.size);
  if (problem) {
    throw new RuleError(problem);
  }
  const head = await firstText(file);
  // A word in brackets is a table's title.
  return /^\s*(\{|\[(?!\p{L}))/u.test(head)
    ? { json: await parseJson(textPieces(bytePieces(file, onProgress))) }
    : { head };
}
