import { test as baseTest } from '@playwright/test';

import { installOfflineSwitch } from './network';
import { APP_URL } from './servers';
import { createSessionItem, createUser, signInUser } from './users';

export { expect } from '@playwright/test';

// The status bar and home indicator of a 390x844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

function createStorageState(user) {
  const localStorage = user ? [createSessionItem(user)] : [];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export async function createDevicePage(context) {
  // expo-camera would download its QR decoder from a CDN.
  await context.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: require.resolve('zxing-wasm/reader/zxing_reader.wasm') }),
  );
  await installOfflineSwitch(context);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}

export const test = baseTest.extend({
  createUser: ({}, use) => use(createUser),
  signInUser: ({}, use) => use(signInUser),

  /** Returns a blank page with its own storage, signed in as `user` unless that is null. */
  async createDevice({ browser }, use) {
    const contexts = [];
    await use(async (user, contextOptions) => {
      const context = await browser.newContext({
        storageState: createStorageState(user),
        // The app would send any other time zone to the server.
        timezoneId: user?.timeZone ?? 'UTC',
        ...contextOptions,
      });
      contexts.push(context);
      return createDevicePage(context);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens the app at `path` on a new device. */
  async openApp({ createDevice }, use) {
    await use(async (user, path = '/', contextOptions = {}) => {
      const page = await createDevice(user, contextOptions);
      await page.goto(path);
      return page;
    });
  },
});
