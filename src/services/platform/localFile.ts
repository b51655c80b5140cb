import { fromBase64 } from '@exodus/bytes/base64.js';
import { read, stat } from 'react-native-fs';
import type { ByteSource } from '@/types/files';

/** A file on the phone, read piece by piece. On iOS, `read` needs its patch in patches/. */
export async function openLocalFile(path: string): Promise<ByteSource> {
  return {
    size: (await stat(path)).size,
    // Asked for no bytes, iOS would read to the file's end.
    read: async (start, end) =>
      end > start
        ? fromBase64(await read(path, end - start, start, 'base64'))
        : new Uint8Array(),
  };
}
