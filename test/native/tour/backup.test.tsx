import { sampleJournal } from '../../../dev/sample';
import { fill, openApp, press, see } from '../../support/phoneTour';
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
  await press('Cancel', 'Home');
  see('A backup is already there');
  await press('Settings', 'Erase journal');
  see(/entries may be in no backup/);
  await fill('Type ERASE to confirm', 'erase');
  await press('Erase', 'Home', 'Bring my journal', 'Restore a backup');
  see('Restore your journal?');
  see(/· 3 entries/);
});
