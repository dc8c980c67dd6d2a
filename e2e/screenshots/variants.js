import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/servers';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

/** The Playwright projects in which every scene is captured. */
export const VARIANTS = [
  { name: 'light', use: { locale: 'en-US' } },
  { name: 'indigo', use: { locale: 'en-US', colorScheme: 'dark' } },
  { name: 'arabic', use: { locale: 'ar-EG' } },
  { name: 'hindi', use: { locale: 'hi-IN' } },
  { name: 'german', use: { locale: 'de-DE', viewport: { width: 320, height: 693 } } },
];
