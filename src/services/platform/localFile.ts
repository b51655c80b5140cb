import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { read, stat } from 'react-native-fs';
import type { ByteSource } from '@/types/files';
import { blobSource } from './blobSource';

/**
 * Each system needs its own way. On iOS, react-native-fs declares `read` with
 * types that the new architecture refuses. On Android, a blob is held in the
 * Java heap, which a large journal would overflow.
 */
export async function openLocalFile(path: string): Promise<ByteSource> {
  if (Platform.OS === 'ios') {
    const response = await fetch(`file://${encodeURI(path)}`);
    return blobSource(await response.blob());
  }
  return {
    size: (await stat(path)).size,
    read: async (start, end) =>
      fromBase64(await read(path, end - start, start, 'base64')),
  };
}
