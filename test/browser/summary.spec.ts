import { extractText, getDocumentProxy } from 'unpdf';
import { button, goToTab, journalOf } from './support/app';
import { fullJournal, openInsights } from './support/insights';
import { expect, test } from './support/test';

const TAG = 'zebrafish';
const MARKUP =
  '<script>document.title="x"</script><img src=x onerror=alert(1)> &amp;';
const SCRIPTS = ['今日は仕事が大変', '한국어', 'Ещё работа', 'Ελπίδα', '😭'];

/** September, with a tag that stands out. The note of the 1st holds markup, and that of the 2nd other scripts. */
function september() {
  const journal = journalOf(
    Array.from({ length: 30 }, (_, n) => {
      const isTagged = [0, 2].includes(n % 5);
      return {
        emotionId: isTagged ? 'calm' : 'lonely',
        occurredAt: `2026-09-${String(n + 1).padStart(2, '0')}T09:00:00.000-07:00`,
        tags: isTagged ? [TAG] : [],
        note: `secret-${n + 1}. ${[MARKUP, SCRIPTS.join('\n')][n] ?? ''}`,
      };
    }),
  );
  journal.entries[3].word = 'homesick';
  return { ...journal, schemaVersion: 2 };
}

const preview = page => page.getByTestId('summary');
const toggle = (page, name) => page.getByRole('switch', { name });
const squeeze = text => text.normalize('NFKC').replace(/\s/g, '');

async function chooseDates(page, from, to) {
  await page.getByLabel('From', { exact: true }).fill(from);
  await page.getByLabel('To', { exact: true }).fill(to);
}

async function openSeptember(page) {
  await openInsights(page, september());
  await button(page, 'Share summary').click();
  await chooseDates(page, '2026-09-01', '2026-09-30');
  await expect(preview(page)).toContainText('September 2026');
}

/** What the page would print as it stands: the text of each sheet, and their width in points. */
async function readPdf(page) {
  const pdf = await getDocumentProxy(
    new Uint8Array(await page.pdf({ preferCSSPageSize: true })),
  );
  const pages = (await extractText(pdf)).text.map(squeeze);
  return { pages, text: pages.join(''), width: (await pdf.getPage(1)).view[2] };
}

/** Presses "Share PDF". Chromium's own PDF of the page stands in for its print dialog. */
async function print(page) {
  await page.evaluate(() => {
    window.hasPrinted = false;
    window.print = () => (window.hasPrinted = true);
  });
  await button(page, 'Share PDF').click();
  await expect.poll(() => page.evaluate(() => window.hasPrinted)).toBe(true);
  return readPdf(page);
}

/** The PDF has the preview's characters, each as often, and no others. */
async function expectSameAsPreview(page, { text }) {
  const sorted = characters =>
    [...characters.replace(/\p{Co}/gu, '')].sort().join('');
  expect(sorted(text)).toBe(sorted(squeeze(await preview(page).textContent())));
}

test('the PDF holds what was chosen and what the preview shows, and nothing else', async ({
  page,
}) => {
  await openSeptember(page);

  await test.step('at first: one page, with tags and no notes', async () => {
    const pdf = await print(page);
    expect(pdf.pages).toHaveLength(1);
    expect(pdf.width).toBe(612);
    expect(pdf.text).toContain(
      squeeze('30 entries on 30 of 30 days · 40% pleasant'),
    );
    expect(pdf.text).toContain(squeeze(`With “${TAG}”, pleasant feelings`));
    expect(pdf.text).not.toMatch(/secret|homesick/);
    await expectSameAsPreview(page, pdf);
  });

  await test.step('a list, without tags', async () => {
    await toggle(page, 'Tags').click();
    await toggle(page, 'List of entries').click();
    const pdf = await print(page);
    expect(pdf.text).toContain(squeeze('Wed, Sep 30, 2026'));
    expect(pdf.text).not.toMatch(new RegExp(`${TAG}|secret|homesick`));
    await expectSameAsPreview(page, pdf);
  });

  await test.step('notes, which stay text, less one entry', async () => {
    await toggle(page, 'Notes').click();
    await page.getByRole('checkbox', { name: /Sep 3,/ }).click();
    const { text } = await print(page);
    for (const words of [MARKUP, ...SCRIPTS, 'homesick', 'Selected entries']) {
      expect(text).toContain(squeeze(words));
      await expect(preview(page)).toContainText(words);
    }
    expect(text.match(/secret/g)).toHaveLength(29);
    expect(text).not.toMatch(/secret-3\.|Sep3,/);
    await expect(preview(page)).not.toContainText('secret-3.');
    await expect(page.locator('#print-job :is(script, img)')).toHaveCount(0);
  });

  await test.step("the browser's own Print has no notes once they are off", async () => {
    await toggle(page, 'Notes').click();
    await expect(preview(page)).not.toContainText('secret');
    expect((await readPdf(page)).text).not.toContain('secret');
  });

  await test.step('leaving takes the job out of the page, and notes are off the next time', async () => {
    await toggle(page, 'Notes').click();
    await print(page);
    await button(page, 'Back').click();
    await expect(page.locator('#print-job')).toHaveCount(0);
    await goToTab(page, 'Home');
    await button(page, 'Sep 2026').click();
    await button(page, 'Share summary').click();
    await expect(preview(page)).toContainText('September 2026');
    await expect(toggle(page, 'Notes')).not.toBeChecked();
  });
});

test('dates that give no summary say why', async ({ page }) => {
  await openSeptember(page);
  for (const [from, problem] of [
    ['', 'Choose a first and a last day'],
    ['2026-10-01', "can't be after the last"],
    ['2010-01-01', 'Choose a shorter period'],
  ]) {
    await chooseDates(page, from, '2026-09-30');
    await expect(page.getByText(problem)).toBeVisible();
    await expect(button(page, 'Share PDF')).toBeDisabled();
    await expect(preview(page)).toBeHidden();
  }
});

test("scrolling a long list's preview reaches its last entry", async ({
  page,
}) => {
  const row = {
    emotionId: 'calm',
    occurredAt: '2026-10-01T09:00:00.000-07:00',
  };
  await openInsights(page, journalOf(Array(250).fill(row)));
  await button(page, 'Share summary').click();
  await toggle(page, 'List of entries').click();
  const entries = preview(page).locator('[role=checkbox]');
  await expect(async () => {
    await entries.last().scrollIntoViewIfNeeded();
    expect(await entries.count()).toBe(250);
  }).toPass();
});

for (const [locale, width] of [
  ['en-GB', 595],
  ['en-US', 612],
]) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test(`a year has one page of figures, ${width} points wide, and breaks its list between entries`, async ({
      page,
    }) => {
      const journal = fullJournal();
      for (const entry of journal.entries) {
        entry.note = 'A line.\nAnd the end.';
      }
      const count = journal.entries.filter(
        each => each.localDate > '2026',
      ).length;
      await openInsights(page, journal, 'Year');
      await button(page, 'Share summary').click();
      await toggle(page, 'Notes').click();

      const pdf = await print(page);
      const [figures, ...list] = pdf.pages;
      expect(Math.round(pdf.width)).toBe(width);
      expect(figures).toMatch(/Whatstandsout.*MadewithHuefelt/);
      expect(pdf.text.match(/Andtheend/g)).toHaveLength(count);
      expect(list.filter(text => !text.endsWith('Andtheend.'))).toEqual([]);
    });
  });
}
