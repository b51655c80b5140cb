import { sampleJournal } from '../../../../dev/sample';
import { answer, button, goToTab, toast } from '../app';
import { chooseImport } from '../transfer';
import { text, TODAY } from './landmarks';

export async function importJson({ page, at }) {
  await goToTab(page, 'Settings');
  await chooseImport(page, '{"schemaVersion": 1, "entries": [');
  await at('import-refused', text(page, /cut off/));
  await page.keyboard.press('Escape');
  const journal = sampleJournal({
    entries: 3000,
    perDay: 1.7,
    seed: 15,
    lastDate: TODAY,
  });
  await chooseImport(page, JSON.stringify(journal));
  await at('import', button(page, 'Import'));
  await answer(page, 'Import');
  await at('settings', toast(page, 'Imported 3,000 entries'));
}
