import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { moveFile } from 'react-native-fs';
import type { ByteSource, Files } from '@/types/files';
import { sweepCache, withCacheFile, writeText } from './cacheFolder';
import { openLocalFile } from './localFile';
import { offerNewFile } from './shareSheet';

const COPY_NAME = 'import.json';

async function choose(): Promise<DocumentPickerResponse | null> {
  try {
    // On Android, mail and chat apps often save JSON with another media type.
    const [chosen] = await pick({
      type: Platform.OS === 'ios' ? types.json : types.allFiles,
    });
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
