import { toBase64 } from '@exodus/bytes/base64.js';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { moveFile, writeFile } from 'react-native-fs';
import type { ByteSource, Files } from '@/types/files';
import {
  PICKED_FILE,
  sweepCache,
  withCacheFile,
  writeText,
} from './cacheFolder';
import { openLocalFile, readBytes } from './localFile';
import { offerNewFile } from './shareSheet';

/** Enough of a file's start to tell what kind it is. */
const SIGNATURE_BYTES = 16;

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
    files: [{ uri, fileName: PICKED_FILE }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The chosen file could not be copied');
  }
  await moveFile(decodeURI(copy.localUri), path);
  return openLocalFile(path);
}

/**
 * iOS has already copied the file, and that copy is taken over at once. Android's
 * is made when more than its signature is read, so one refused for its size has none.
 */
async function openChosen(
  { uri, size }: DocumentPickerResponse,
  path: string,
): Promise<ByteSource> {
  let copy: Promise<ByteSource> | undefined;
  const open = (): Promise<ByteSource> => (copy ??= openCopy(uri, path));
  if (Platform.OS === 'ios') {
    await open();
  }
  return {
    size: size || (await open()).size,
    read: async (start, end) =>
      copy || end > SIGNATURE_BYTES
        ? (await open()).read(start, end)
        : readBytes(uri, start, end),
  };
}

export const files: Files = {
  share: (label, write) => offerNewFile(label, path => writeText(path, write)),

  shareBytes: (label, bytes) =>
    offerNewFile(label, path => writeFile(path, toBase64(bytes), 'base64')),

  async pick(read) {
    const chosen = await choose();
    return (
      chosen &&
      withCacheFile(PICKED_FILE, path => openChosen(chosen, path).then(read))
    );
  },

  sweep: sweepCache,
};
