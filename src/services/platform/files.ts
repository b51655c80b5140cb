import { toBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { moveFile, writeFile } from 'react-native-fs';
import type { ByteSource, Files } from '@/types/files';
import { sweepCache, withCacheFile, writeText } from './cacheFolder';
import { openLocalFile } from './localFile';
import { offerNewFile } from './shareSheet';

const COPY_NAME = 'import';

async function choose(): Promise<DocumentPickerResponse | null> {
  try {
    // Other apps' files have types of their own, and mail apps often change a file's.
    const [chosen] = await pick({ type: types.allFiles });
    return chosen;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function openCopy(uri: string, path: string): Promise<ByteSource> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The chosen file could not be copied');
  }
  await moveFile(decodeURI(copy.localUri), path);
  return openLocalFile(path);
}

export const files: Files = {
  share: (label, write) => offerNewFile(label, path => writeText(path, write)),

  shareBytes: (label, bytes) =>
    offerNewFile(label, path => writeFile(path, toBase64(bytes), 'base64')),

  async pick(read) {
    const chosen = await choose();
    return (
      chosen &&
      withCacheFile(COPY_NAME, async path => {
        // Copied on first use, so that a file refused for its size never is.
        let copy: Promise<ByteSource> | undefined;
        const open = (): Promise<ByteSource> =>
          (copy ??= openCopy(chosen.uri, path));
        return read({
          size: chosen.size || (await open()).size,
          read: async (start, end) => (await open()).read(start, end),
        });
      })
    );
  },

  sweep: sweepCache,
};
