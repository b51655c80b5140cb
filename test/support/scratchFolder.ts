import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const made = [];

afterAll(() =>
  made.forEach(folder => fs.rmSync(folder, { recursive: true, force: true })),
);

/** An empty folder that is deleted once the test file has run. */
export function scratchFolder() {
  made.push(fs.mkdtempSync(path.join(os.tmpdir(), 'huefelt-')));
  return made.at(-1);
}
