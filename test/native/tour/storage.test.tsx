import fs from 'node:fs';
import path from 'node:path';
import { act } from '@testing-library/react-native';
import { createStandIns } from '../../adapters';
import { FAULTS } from '../../adapters/sqliteDriver';
import { launch } from '../../support/launch';
import { openApp, press, see, settle } from '../../support/phoneTour';
import { scratchFolder } from '../../support/scratchFolder';
import { version1Journal } from '../../support/version1Journal';
import { folderWith } from '../../unit/storage/support';
import './setUp';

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

test('an upgrade that fails, and a journal with a damaged draft', async () => {
  const bytes = version1Journal();
  bytes.write('?', bytes.indexOf('"An unsaved edit'));
  const standIns = createStandIns(folderWith(bytes));
  let fail;
  standIns.databaseHost.intercept(
    statement =>
      statement === 'COMMIT' && new Promise((_, reject) => (fail = reject)),
  );
  await openApp(standIns);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  see('Updating your journal');

  standIns.databaseHost.intercept(null);
  fail(new Error(FAULTS.full));
  await settle();
  see(/Free up 1 MB/);
  await press('Try again');
  see('Part of your journal is damaged');
  await press('Carry on');
  see(/Café in Łódź/);
});
