import { expectAccessible, setTextScale } from './support/access';
import { expect, test } from './support/test';
import { tour } from './support/tour';

/** Controls too small for a thumb, and text that runs off the side of the window. */
function layoutFaults() {
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[inert]'),
    );
  const nameOf = element => element.ariaLabel ?? element.textContent;
  const scrollsSideways = element =>
    !!element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));

  const small = shown(
    '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch], input, textarea',
  ).filter(element => {
    const { width, height } = element.getBoundingClientRect();
    // A month's label is one row of the grid high.
    const isInGrid = /^\w+ \d{4}$/.test(nameOf(element));
    return Math.min(width, height) < 43.5 && !isInGrid;
  });
  const cut = shown('[dir]').filter(element => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
  });
  return [
    ...small.map(element => `small: ${nameOf(element)}`),
    ...cut.map(element => `cut off: ${nameOf(element)}`),
  ];
}

test.describe.configure({ mode: 'parallel', timeout: 480_000 });

for (const [colorScheme, width, scale] of [
  ['light', 390, 1],
  ['dark', 320, 2],
]) {
  test(`every screen is accessible and fits: ${colorScheme}, ${width} wide, ${scale * 100}% text`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.setViewportSize({ width, height: 800 });
    await setTextScale(page, scale);
    await tour(page, name =>
      test.step(name, async () => {
        await expectAccessible(page);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
      }),
    );
  });
}
