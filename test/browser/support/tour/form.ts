import { answer, button, buttonStarting, entryRows, startEntry } from '../app';
import {
  chip,
  dateField,
  draftCards,
  noteField,
  setDiskFull,
  tagField,
} from '../form';
import { text, TODAY } from './landmarks';

export async function savedEntry({ page, at, glance }) {
  await entryRows(page).first().click();
  await at('entry-edit', button(page, 'Delete'));
  await glance('entry-delete', button(page, 'Delete'));
}

export async function newEntry({ page, at }) {
  await startEntry(page, ['Sadness', 'Alone', 'Lonely']);
  await button(page, 'New tag').click();
  await tagField(page).fill('W'.repeat(30));
  await at('entry-long-tag', buttonStarting(page, 'Add'));
  await tagField(page).fill('wo');
  await at('entry-tagging', chip(page, 'work'));
  await chip(page, 'work').click();
  await button(page, 'Close the tag field').click();
  await noteField(page).fill(
    'Everyone had gone home by the time the call ended. Ring Sam tonight.',
  );
  await at('entry', button(page, 'Save'));

  await dateField(page).fill('2026-12-24');
  await at('entry-future', text(page, "Time can't be in the future"));
  await dateField(page).fill(TODAY);
  await setDiskFull(page, true);
  await button(page, 'Save').click();
  await at('entry-failed', text(page, 'Not saved'));
  await setDiskFull(page, false);
  await button(page, 'Cancel').click();
  await at('entry-discard', page.getByRole('dialog'));
  await answer(page, 'Keep as draft');
  await at('home-draft', draftCards(page));
}
