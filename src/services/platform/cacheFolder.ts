import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  appendFile,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from 'react-native-fs';
import { v4 as uuid, validate as isUuid } from 'uuid';
import type { TextWriter } from '@/types/files';

// Every temporary copy of the journal is made under here, so one sweep finds all.
const ROOT = `${CachesDirectoryPath}/huefelt`;

/** Starts the name of a file that a library will write only to the temporary folder. */
const LIBRARY_FILE = 'huefelt-made';

/** The name of the picker's copy of a chosen file. It puts each in a cache folder named by a UUID. */
export const PICKED_FILE = 'import';

const inUse = new Map<string, Promise<unknown>>();

/** Whatever cannot be deleted now is met again by the next sweep. */
async function discard(path: string): Promise<void> {
  await Promise.allSettled([unlink(path)]);
}

/**
 * Gives `work` the path for a temporary file. The file is deleted when `work`
 * ends, unless `keep` says that its result needs it until the next sweep.
 */
export async function withCacheFile<Result>(
  name: string,
  work: (path: string) => Promise<Result>,
  keep?: (result: Result) => boolean,
): Promise<Result> {
  const id = uuid();
  const folder = `${ROOT}/${id}`;
  const working = mkdir(folder).then(() => work(`${folder}/${name}`));
  let kept = false;
  inUse.set(id, working);
  try {
    const result = await working;
    kept = keep?.(result) ?? false;
    return result;
  } finally {
    inUse.delete(id);
    if (!kept) {
      await discard(folder);
    }
  }
}

export async function writeText(
  path: string,
  write: TextWriter,
): Promise<void> {
  await writeFile(path, '', 'utf8');
  // The library's own encoder is slow, and throws at half an emoji.
  await write(text =>
    appendFile(path, toBase64(utf8fromStringLoose(text)), 'base64'),
  );
}

/** Has a library make its file, and moves that to `path`. */
export async function adoptLibraryFile(
  make: (baseName: string) => Promise<string>,
  path: string,
): Promise<void> {
  await moveFile(await make(LIBRARY_FILE), path);
}

/** Deletes the files that were never adopted, because a library failed or the app was killed. */
async function sweepLibraryFiles(): Promise<void> {
  const made = (await readDir(TemporaryDirectoryPath))
    .filter(({ name }) => name.startsWith(LIBRARY_FILE))
    .map(({ path }) => path);
  const picked = (await readDir(CachesDirectoryPath))
    .filter(({ name }) => isUuid(name))
    .map(({ path }) => `${path}/${PICKED_FILE}`);
  await Promise.all(
    [...made, ...picked].map(async path => {
      await Promise.allSettled(inUse.values());
      await discard(path);
    }),
  );
}

/** Deletes every temporary file. One that is in use goes when its work ends. */
export async function sweepCache(): Promise<void> {
  await mkdir(ROOT);
  const folders = await readDir(ROOT);
  await Promise.all(
    folders.map(async ({ name, path }) => {
      await Promise.allSettled([inUse.get(name)]);
      await discard(path);
    }),
  );
  await sweepLibraryFiles();
}
