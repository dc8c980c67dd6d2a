import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { VARIANTS } from './variants';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  globalTeardown: require.resolve('./writeContactSheets'),
  projects: VARIANTS,
});
