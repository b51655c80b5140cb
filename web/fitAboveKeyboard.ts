/**
 * Fits the page to the part of the screen that the keyboard leaves. Safari lays
 * its keyboard over the page and pans it, where other browsers shrink the page.
 */
export function fitAboveKeyboard(): void {
  const { body, documentElement } = document;

  function fit(this: VisualViewport, event: Event): void {
    const height = Math.round(this.height * this.scale);
    const isCovered = height < documentElement.clientHeight - 1;
    // Someone who has zoomed in must still be able to pan.
    const top = this.scale > 1 ? 0 : this.pageTop;
    body.style.height = isCovered ? `${height}px` : '';
    // A transform also takes along what has a fixed position: dialogs and sheets.
    body.style.transform = isCovered ? `translateY(${top}px)` : '';
    if (isCovered && event.type === 'resize') {
      document.activeElement?.scrollIntoView({ block: 'nearest' });
    }
  }

  visualViewport?.addEventListener('resize', fit);
  visualViewport?.addEventListener('scroll', fit);
}
