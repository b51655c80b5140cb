import type { TextWriter } from '@/types/files';

/** Gathers a file's text outside JavaScript's memory. */
export async function writeBlob(
  write: TextWriter,
  type?: string,
): Promise<Blob> {
  const parts: Blob[] = [];
  await write(async text => {
    parts.push(new Blob([text]));
  });
  return new Blob(parts, { type });
}
