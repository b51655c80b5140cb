import { answer, button, buttonStarting, entryRows, startEntry } from '../app';
import {
  changeTime,
  chip,
  chooseOnWheel,
  draftCards,
  noteField,
  setDiskFull,
  tagField,
  wordField,
} from '../form';
import { text, TODAY } from './landmarks';

export async function savedEntry({ page, at, glance }) {
  await entryRows(page).first().click();
  await at('entry-edit', button(page, 'Delete'));
  await glance('entry-delete', button(page, 'Delete'));
}

export async function newEntry({ page, at, glance }) {
  await startEntry(page, ['Sadness', 'Alone', 'Lonely']);
  await wordField(page).fill('homesick');
  await chooseOnWheel(page, 'Also feeling', ['Peace', 'Relieved']);
  await at('entry-mixed', button(page, 'Remove Relieved'));
  await button(page, 'Remove Relieved').click();
  await button(page, 'New tag').click();
  await tagField(page).fill('W'.repeat(30));
  await at('entry-long-tag', buttonStarting(page, 'Add'));
  await tagField(page).fill('wo');
  await at('entry-tagging', chip(page, 'work'));
  await glance('entry-which-tag', button(page, 'Save'));
  await chip(page, 'work').click();
  await button(page, 'Close the tag field').click();
  await noteField(page).fill(
    'Everyone had gone home by the time the call ended. Ring Sam tonight.',
  );
  await at('entry', button(page, 'Save'));

  await changeTime(page, { date: '2026-12-24' });
  await at('entry-future', text(page, "Time can't be in the future"));
  await changeTime(page, { date: TODAY });
  await setDiskFull(page, true);
  await button(page, 'Save').click();
  await at('entry-failed', text(page, 'Not saved'));
  await setDiskFull(page, false);
  await button(page, 'Cancel').click();
  await at('entry-discard', page.getByRole('dialog'));
  await answer(page, 'Keep as draft');
  await at('home-draft', draftCards(page));
}
