import { failRequests, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

const PATH = '/settings/delete-account';

defineScene('account-deletion', async ({ page, t, open, signInUser }) => {
  const user = await signInUser('priya');
  await open(PATH, { user });
  await page.getByText(t('account.deletion.heading')).waitFor();
  await page.getByRole('textbox').fill(user.shortId);
});

defineScene('account-deletion-mismatch', async ({ page, t, open }) => {
  await open(PATH);
  await page.getByText(t('account.deletion.heading')).waitFor();
  await page.getByRole('textbox').fill('R4TB 8WZN');
});

defineScene('account-deletion-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /me/deletion');
  await open(PATH);
  await page.getByRole('textbox').waitFor();
});

defineScene('account-deletion-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /me/deletion');
  await open(PATH);
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

defineScene('account-deleted', async ({ page, t, open, createUser }) => {
  const user = await createUser();
  await open(PATH, { user });
  await page.getByRole('textbox').fill(user.shortId);
  await page.getByRole('button', { name: t('account.deletion.submit') }).click();
  await page.getByText(t('account.deleted.title')).waitFor();
});
