import type { Printer } from '@/types/printer';
import { pageRule } from './pageRule';

/** On paper the job takes the app's place, and flows over as many pages as it needs. */
const IN_PLACE_OF_APP = `
  html, body { height: auto; overflow: visible; background: none; color-scheme: light !important; }
  body > :not(#print-job) { display: none !important; }
  #print-job { display: block; }`;

export const printer: Printer = {
  async print({ html, css, paper }, signal) {
    if (signal.aborted) {
      return;
    }
    const content = document.createElement('div');
    content.id = 'print-job';
    content.hidden = true;
    content.innerHTML = html;
    // The content security policy refuses a <style> element, but not a constructed sheet.
    const sheet = new CSSStyleSheet({ media: 'print' });
    sheet.replaceSync(`${pageRule(paper)} ${IN_PLACE_OF_APP} ${css}`);

    document.body.append(content);
    document.adoptedStyleSheets.push(sheet);
    // Not at `afterprint`: a phone's browser lays the page out again whenever an option changes.
    signal.addEventListener('abort', () => {
      content.remove();
      document.adoptedStyleSheets = document.adoptedStyleSheets.filter(
        other => other !== sheet,
      );
    });
    window.print();
  },
};
