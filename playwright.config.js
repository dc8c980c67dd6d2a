import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './e2e/support/browser';
import { APP_URL, webServers } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/buildBundle'),
  webServer: webServers,
  forbidOnly: true,
  reporter: 'list',
  // Every page load parses an unminified development bundle.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    baseURL: APP_URL,
    deviceScaleFactor: 2,
    // Otherwise Metro compresses the bundle again for every page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    hasTouch: true,
    launchOptions: createLaunchOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
});
