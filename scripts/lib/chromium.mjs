import { chromium } from '@playwright/test';
import { ensureBrowser } from './browser.mjs';

export const ensureChromium = () =>
  ensureBrowser({
    setting: 'CHROME_PATH',
    names: [
      'chromium',
      'chromium-browser',
      'google-chrome',
      'google-chrome-stable',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
      '/Applications/Chromium.app/Contents/MacOS/Chromium',
      `${process.env.ProgramFiles}\\Google\\Chrome\\Application\\chrome.exe`,
      chromium.executablePath(),
    ],
    debianPackage: 'chromium',
    installElsewhere: 'npx playwright install chromium',
  });
