import { AxeBuilder } from '@axe-core/playwright';
import { createInstance } from 'i18next';
import path from 'node:path';

import { resources } from '../../src/i18n/resources';
import { expect } from '../support/fixtures';
import { API_URL } from '../support/servers';
import { createSessionItem } from '../support/users';
import { BLANK_PATH, test } from './sceneTest';
import { OUTPUT_DIRECTORY } from './variants';

// The operations that return a User, directly or in a Session.
const USER_PATH_PATTERN =
  /^\/(auth\/google|me|me\/(photo|profile|settings)|subscription\/receipts)$/;
// The other variants differ only in their text, which axe does not judge.
const AUDITED_VARIANT_NAMES = ['light', 'indigo'];
const BLOCKING_IMPACTS = ['serious', 'critical'];
// Longer than the app's transitions, which run in JavaScript where Playwright cannot await them.
const TRANSITION_DURATION_MS = 500;
const HIDE_REFRESH_BADGE_STYLE = '.__expo_fast_refresh { display: none !important; }';

/** Overrides the user's language and theme in responses, so that variants can share an account. */
async function overrideUserSettings(page, locale) {
  await page.route(
    (url) => url.origin === API_URL && USER_PATH_PATTERN.test(url.pathname),
    async (route) => {
      const response = await route.fetch();
      const body = await response.json();
      if (response.ok()) Object.assign(body.user ?? body, { locale, theme: 'system' });
      await route.fulfill({ response, json: body });
    },
  );
}

async function createTranslator(language, locale) {
  const i18n = createInstance();
  const t = await i18n.init({ resources, lng: language, interpolation: { escapeValue: false } });
  // Like the app, uses the digits of the device's regional variant.
  i18n.services.formatter.add('number', (value) => value.toLocaleString(locale));
  return t;
}

function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    // Chromium itself logs each refused API request, which the error scenes cause on purpose.
    const isRequestLog = message.location().url.startsWith(API_URL);
    if (['error', 'warning'].includes(message.type()) && !isRequestLog) {
      problems.push(message.text());
    }
  });
  return problems;
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch or screen reader gesture, not by keyboard focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

async function openAsUser(page, href, user) {
  await page.goto(BLANK_PATH);
  await page.evaluate(
    ({ name, value }) => localStorage.setItem(name, value),
    createSessionItem(user),
  );
  await page.goto(href);
}

/**
 * Defines one screenshot per variant. The run fails on a console error or warning, and on a
 * serious accessibility violation.
 * @param {string} name
 * @param {(scene: object) => Promise<void>} prepareScene Brings `page` into the state to capture.
 * @param {{ expectedLogPattern?: RegExp }} [options] Matches what a library logs for a failure that
 *   the scene causes on purpose.
 */
export function defineScene(name, prepareScene, { expectedLogPattern } = {}) {
  test(name, async ({ createUser, locale, page, sampleUser, signInUser }, { project }) => {
    const [language] = locale.split('-');
    const t = await createTranslator(language, locale);
    const consoleProblems = collectConsoleProblems(page);
    await overrideUserSettings(page, language);

    const open = (href, { user = sampleUser } = {}) => openAsUser(page, href, user);
    try {
      await prepareScene({ createUser, language, open, page, signInUser, t, user: sampleUser });
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${project.name}.png`),
        style: HIDE_REFRESH_BADGE_STYLE,
      });
      if (AUDITED_VARIANT_NAMES.includes(project.name)) {
        expect.soft(await findAccessibilityViolations(page), 'axe violations').toEqual([]);
      }
    } finally {
      const unexpectedProblems = consoleProblems.filter((text) => !expectedLogPattern?.test(text));
      expect.soft(unexpectedProblems, 'console errors and warnings').toEqual([]);
    }
  });
}
