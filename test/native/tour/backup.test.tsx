import { sampleJournal } from '../../../dev/sample';
import { openApp, press, see } from '../../support/phoneTour';
import { journal, standIns } from './setUp';

test('backup and erasing', async () => {
  const text = JSON.stringify(sampleJournal({ entries: 3, seed: 2 }));
  standIns.backupStore.files.set('huefelt-backup-0a1b2c3d.json', {
    text,
    savedAt: Date.now(),
  });
  await openApp(standIns, journal);
  await press('Settings', 'Cloud backup', 'Replace backup');
  see('Replace the backup?');
  await press('Cancel', 'Erase journal');
  see('Erase your journal?');
});
