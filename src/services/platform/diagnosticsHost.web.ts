import { DIAGNOSTICS_URL } from '@/config/buildSettings';
import { APP_VERSION } from '@/config/version';
import type { DiagnosticsHost } from '@/services/diagnostics/types';

const STORE_KEY = 'huefelt.diagnostics';
const BROWSER_VERSION = /(?:Chrome|Firefox|Version)\/(\d{1,3})\./;

/** Each script is in the page, or else was loaded on demand. */
function scriptUrls(): string[] {
  const preloads = document.querySelectorAll<HTMLLinkElement>(
    'link[rel=modulepreload]',
  );
  return [
    ...Array.from(document.scripts, ({ src }) => src),
    ...Array.from(preloads, ({ href }) => href),
    ...performance.getEntriesByType('resource').map(({ name }) => name),
  ];
}

export const diagnosticsHost: DiagnosticsHost = {
  context: {
    appVersion: APP_VERSION,
    platform: 'web',
    systemVersion: Number(BROWSER_VERSION.exec(navigator.userAgent)?.[1] ?? 0),
  },
  store: {
    read: () => localStorage.getItem(STORE_KEY),
    write: text => localStorage.setItem(STORE_KEY, text),
  },
  collectorUrl: DIAGNOSTICS_URL,
  headers: {},

  bundles: () =>
    scriptUrls()
      .filter(url => url.startsWith(`${location.origin}/`))
      .map(url => url.slice(url.lastIndexOf('/') + 1)),

  onCrash(listener) {
    window.addEventListener('error', ({ error, filename, lineno }) => {
      // Leaves out extensions' errors, and notices such as ResizeObserver's, which have no line.
      if (lineno > 0 && !/^[\w-]+-extension:/.test(filename)) {
        listener('uncaught', error);
      }
    });
    window.addEventListener('unhandledrejection', ({ reason }) =>
      listener('promise', reason),
    );
  },
};
