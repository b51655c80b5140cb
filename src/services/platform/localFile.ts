import { fromBase64 } from '@exodus/bytes/base64.js';
import { read, stat } from 'react-native-fs';
import type { ByteSource } from '@/types/files';

/** A part of a file, or on Android of a document. On iOS, `read` needs its patch in patches/. */
export async function readBytes(
  pathOrUri: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  // Asked for no bytes, iOS would read to the file's end.
  return end > start
    ? fromBase64(await read(pathOrUri, end - start, start, 'base64'))
    : new Uint8Array();
}

/** A file on the phone, read piece by piece. */
export async function openLocalFile(path: string): Promise<ByteSource> {
  return {
    size: (await stat(path)).size,
    read: (start, end) => readBytes(path, start, end),
  };
}
