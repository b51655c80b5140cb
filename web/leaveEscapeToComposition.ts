/** The code of a key that an input method has taken. Safari gives no other sign for a composition's last key. */
const INPUT_METHOD_KEY_CODE = 229;

/**
 * Hides from the app an Escape that ends a Japanese, Chinese or Korean composition,
 * so that it closes no dialog or sheet. Its key-up looks like any other's, so each
 * key-up shares the fate of its key-down.
 */
export function leaveEscapeToComposition(): void {
  // Lasts until a key rises, since Korean input follows its own key-down with a plain one.
  let isKeyTaken = false;
  let isPlainEscapeDown = false;

  function onKeyDown(event: KeyboardEvent): void {
    isKeyTaken ||= event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE;
    isPlainEscapeDown = event.key === 'Escape' && !isKeyTaken;
    stopUnlessPlain(event);
  }

  function onKeyUp(event: KeyboardEvent): void {
    isKeyTaken = false;
    stopUnlessPlain(event);
  }

  function stopUnlessPlain(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !isPlainEscapeDown) {
      event.stopImmediatePropagation();
    }
  }

  addEventListener('keydown', onKeyDown, { capture: true });
  addEventListener('keyup', onKeyUp, { capture: true });
}
