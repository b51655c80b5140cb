import { expect } from '@playwright/test';
import { openApp } from '../app';
import { addSensor } from '../lock';
import { backup, restoreOffer } from './backup';
import { savedEntry, newEntry } from './form';
import { emptyHome, home } from './home';
import { importJson } from './importing';
import { emptyInsights, insights } from './insights';
import { emptySearch, search, tags } from './search';
import { settings } from './settings';
import { trouble } from './trouble';
import { wheel } from './wheel';
import { TODAY } from './landmarks';

// A walk through every screen, sheet and dialog. At each it calls `stop(name)`,
// once something that shows the screen is ready can be seen.

/** Each leg starts at Home, with the journal as the last one left it. */
const LEGS = [
  emptyHome,
  restoreOffer,
  emptySearch,
  emptyInsights,
  importJson,
  home,
  savedEntry,
  wheel,
  newEntry,
  search,
  insights,
  tags,
  backup,
  settings,
  trouble,
];

export async function tour(page, stop) {
  async function at(name, landmark) {
    await expect(landmark).toBeVisible({ timeout: 60_000 });
    await stop(name);
  }

  /** Opens a sheet or a dialog, and closes it again. */
  async function glance(name, opener) {
    await opener.click();
    await at(name, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await addSensor(page);
  await openApp(page, `${TODAY}T21:40:00-08:00`);
  for (const leg of LEGS) {
    await page.goto('/');
    await leg({ page, at, glance });
  }
}
