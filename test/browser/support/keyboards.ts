/** Plays an input method, as for Japanese, Chinese or Korean. */
export async function inputMethodOf(page) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, key, windowsVirtualKeyCode) =>
    devtools.send('Input.dispatchKeyEvent', {
      type,
      key,
      windowsVirtualKeyCode,
    });
  return {
    /** Shows text that is not yet committed. With none, the composition ends. */
    compose: text =>
      devtools.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    commit: text => devtools.send('Input.insertText', { text }),
    /** A key-down that the input method takes for itself. */
    takeKey: key => send('rawKeyDown', key, 229),
    releaseEscape: () => send('keyUp', 'Escape', 27),
  };
}

/**
 * Stands in for mobile Safari's keyboard, which leaves the page its size and changes only
 * `visualViewport`. Call it before opening the app. It gives a function that sets the part left in view.
 */
export async function addSafariKeyboard(page) {
  await page.addInitScript(() => {
    globalThis.visualViewport = Object.assign(new EventTarget(), {
      width: globalThis.innerWidth,
      height: globalThis.innerHeight,
      scale: 1,
      offsetTop: 0,
      pageTop: 0,
    });
  });
  return inView =>
    page.evaluate(({ top, height }) => {
      const { visualViewport } = globalThis;
      const type = height === visualViewport.height ? 'scroll' : 'resize';
      Object.assign(visualViewport, { height, offsetTop: top, pageTop: top });
      visualViewport.dispatchEvent(new Event(type));
    }, inView);
}
