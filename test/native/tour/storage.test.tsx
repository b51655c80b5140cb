import fs from 'node:fs';
import path from 'node:path';
import { createStandIns } from '../../adapters';
import { launch } from '../../support/launch';
import { openApp, press, see } from '../../support/phoneTour';
import { scratchFolder } from '../../support/scratchFolder';

test('a damaged file, and what is kept of it', async () => {
  const folder = scratchFolder();
  await launch(folder);
  const name = fs.readdirSync(folder).find(file => file.endsWith('.sqlite'));
  fs.writeFileSync(path.join(folder, name), 'x'.repeat(4096));
  await openApp(createStandIns(folder));
  see('Your journal file is damaged');
  await press('Start afresh');
  see('Start an empty journal?');
  await press('Start afresh', 'Settings', 'Delete the old file');
  see('Delete the old file?');
});
