import { ensureBrowser } from './browser.mjs';

export const ensureFirefox = () =>
  ensureBrowser({
    setting: 'FIREFOX_PATH',
    names: [
      'firefox',
      'firefox-esr',
      '/Applications/Firefox.app/Contents/MacOS/firefox',
      `${process.env.ProgramFiles}\\Mozilla Firefox\\firefox.exe`,
    ],
    debianPackage: 'firefox-esr',
  });
