import { failRequests, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

const INSIGHTS_PATH = '/workspace?segment=insights';
const PRO_SUBJECT = 'priya';

defineScene('insights-free', async ({ page, open }) => {
  await open(INSIGHTS_PATH);
  await page.getByRole('slider').waitFor();
});

defineScene('insights-locked-top-links', async ({ page, open }) => {
  await open(INSIGHTS_PATH);
  await page.getByRole('slider').hover();
  await page.mouse.wheel(0, 1000);
});

for (const [index, dayCount] of [7, 30, 90].entries()) {
  defineScene(`insights-pro-${dayCount}-days`, async ({ page, t, open, signInUser }) => {
    await open(INSIGHTS_PATH, { user: await signInUser(PRO_SUBJECT) });
    await page
      .getByLabel(t('insights.range'), { exact: true })
      .getByRole('radio')
      .nth(index)
      .click();
    await page.locator(`[role=slider][aria-valuemax="${dayCount}"]`).waitFor();
  });
}

defineScene('insights-top-links', async ({ page, t, open, signInUser }) => {
  await open(INSIGHTS_PATH, { user: await signInUser(PRO_SUBJECT) });
  await page.getByRole('radio', { name: t('insights.totals.taps') }).click();
  await page.mouse.wheel(0, 1000);
});

defineScene('insights-empty', async ({ page, t, open, createUser }) => {
  await open(INSIGHTS_PATH, { user: await createUser() });
  await page.getByText(t('insights.emptyTitle')).waitFor();
});

defineScene('insights-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /insights');
  await open(INSIGHTS_PATH);
  await page.getByRole('progressbar').waitFor();
});

defineScene('insights-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /insights');
  await open(INSIGHTS_PATH);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});
