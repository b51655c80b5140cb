import { Platform } from 'react-native';
import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  mkdir,
  readdir,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import { open } from 'react-native-nitro-sqlite';
import type { DatabaseHost } from '@/services/storage';
import { offerFile } from './shareSheet';

/** The folder, as nitro-sqlite names it, that is kept out of the system's own backups. */
export const DATABASE_LOCATION = 'journal';

// Where nitro-sqlite puts a `location`. On iOS that follows from
// RNNitroSQLite_DatabaseLocation in Info.plist.
const FOLDER =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/${DATABASE_LOCATION}`
    : `${DocumentDirectoryPath}/${DATABASE_LOCATION}`;

const pathOf = (name: string): string => `${FOLDER}/${name}`;

export const databaseHost: DatabaseHost = {
  async claim() {
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    return true;
  },
  list: () => readdir(FOLDER),
  mark: name => writeFile(pathOf(name), ''),
  remove: name => unlink(pathOf(name)),
  share: label => offerFile(pathOf(label.name), label),

  async open(name) {
    const connection = open({ name, location: DATABASE_LOCATION });
    return {
      execute: async (statement, params) =>
        (await connection.executeAsync(statement, [...params])).rows._array,
      size: async () => (await stat(pathOf(name))).size,
      close: async () => connection.close(),
    };
  },
};
