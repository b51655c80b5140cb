import fs from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../../support/scratchFolder';

/** A hook that fails one statement, counted from 0, in SQLite's words. */
export function failStatement(number, message) {
  let seen = 0;
  return () => {
    if (seen++ === number) {
      throw new Error(message);
    }
  };
}

export const journalFileIn = folder => path.join(folder, 'huefelt-1.sqlite');

/** A folder whose journal file has these bytes. */
export function folderWith(bytes) {
  const folder = scratchFolder();
  fs.writeFileSync(journalFileIn(folder), bytes);
  fs.writeFileSync(path.join(folder, 'huefelt-1.ready'), '');
  return folder;
}

/** Every file of a folder, end to end. */
export const bytesIn = folder =>
  Buffer.concat(
    fs
      .readdirSync(folder)
      .map(name => fs.readFileSync(path.join(folder, name))),
  );
