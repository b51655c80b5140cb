import { Platform } from 'react-native';
import { copyFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileLabel } from '@/types/files';
import { adoptLibraryFile, withCacheFile } from './cacheFolder';

/**
 * Offers the file that `create` makes. False if the user is known to have backed
 * out. A shared file stays until the next sweep, as an app may read it late.
 */
export function offerNewFile(
  label: FileLabel,
  create: (path: string) => Promise<void>,
): Promise<boolean> {
  return withCacheFile(
    label.name,
    async path => {
      await create(path);
      const { success } = await Share.open({
        url: `file://${encodeURI(path)}`,
        type: label.mimeType,
        failOnCancel: false,
      });
      // On Android most apps answer "cancelled" after they have taken the file.
      return success || Platform.OS === 'android';
    },
    shared => shared,
  );
}

/**
 * Offers a file that a library writes to the system's temporary folder. `make`
 * must start the file's name with `baseName`, and resolves to its path.
 */
export function offerLibraryFile(
  label: FileLabel,
  make: (baseName: string) => Promise<string>,
): Promise<boolean> {
  return offerNewFile(label, path => adoptLibraryFile(make, path));
}

/** Offers a copy of a file, since Android shares from the cache folder only. */
export function offerFile(path: string, label: FileLabel): Promise<boolean> {
  return offerNewFile(label, copy => copyFile(path, copy));
}
