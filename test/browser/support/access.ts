import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Sets the browser's font size, as a user would. Call it before opening the app. */
export async function setTextScale(page, scale) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * scale },
  });
}

/** axe-core finds nothing serious or critical in what is on screen. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ rules: { 'label-content-name-mismatch': { enabled: true } } })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect.soft(faults).toEqual([]);
}
