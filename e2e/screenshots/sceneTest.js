import { createDevicePage, test as baseTest } from '../support/fixtures';
import { signInUser } from '../support/users';

const SAMPLE_SUBJECT = 'maya';

/** A page of the app's origin that gives access to its storage without starting it. */
export const BLANK_PATH = '/status';

/**
 * The scenes of a worker share one page, since a new window and a new compilation of the bundle
 * cost more than the scene itself. An init script would outlive its scene, so scenes add none.
 */
export const test = baseTest.extend({
  sampleUser: [async ({}, use) => use(await signInUser(SAMPLE_SUBJECT)), { scope: 'worker' }],

  workerPage: [
    async ({ browser, sampleUser }, use, { project }) => {
      const { actionTimeout, launchOptions, screenshot, ...contextOptions } = project.use;
      const context = await browser.newContext({
        ...contextOptions,
        timezoneId: sampleUser.timeZone,
      });
      context.setDefaultTimeout(actionTimeout);
      context.setDefaultNavigationTimeout(project.timeout);
      const page = await createDevicePage(context);
      await page.goto(BLANK_PATH);
      await use(page);
      await context.close();
    },
    { scope: 'worker' },
  ],

  async page({ workerPage: page }, use) {
    await use(page);
    page.removeAllListeners('console');
    page.removeAllListeners('pageerror');
    // Leaving the app first cancels its stalled requests, which unrouteAll would send.
    await page.goto(BLANK_PATH);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().clearPermissions();
    await page.evaluate(() => {
      localStorage.clear();
      sessionStorage.clear();
    });
  },
});
