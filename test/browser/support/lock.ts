import { expect } from '@playwright/test';
import { goToTab } from './app';

export const lockSwitch = page =>
  page.getByRole('switch', { name: 'Biometric lock' });

/** Gives the browser a fingerprint sensor. The result sends it a command of CDP's WebAuthn domain. */
export async function addSensor(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const id = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return (command, params = {}) =>
    devtools.send(`WebAuthn.${command}`, { ...id, ...params });
}

export async function turnLockOn(page) {
  await goToTab(page, 'Settings');
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
}

export const setVisibility = (page, state) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** Needs the page's clock to be installed. */
export async function leaveFor(page, seconds) {
  await setVisibility(page, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await setVisibility(page, 'visible');
}
