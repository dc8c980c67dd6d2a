import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';

async function deleteAccount(page, user) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel(/^Type your ID/).fill(user.shortId.toLowerCase());
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('Your account is deleted').waitFor();
}

test('a deletion from Settings makes the profile unavailable', async ({ createUser, openApp }) => {
  const owner = await createUser();
  const viewer = await createUser();

  await deleteAccount(await openApp(owner, '/settings'), owner);

  const viewerPage = await openApp(viewer, `/p/${owner.shortId}`);
  await expect(viewerPage.getByText('Profile unavailable')).toBeVisible();
});

test("a deletion signs the user's other device out", async ({
  createUser,
  openApp,
  signInUser,
}) => {
  const owner = await createUser({ displayName: 'Ana Leaving' });
  const otherDevice = await openApp(await signInUser(owner.subject));
  await otherDevice.getByText('Ana Leaving').waitFor();

  await deleteAccount(await openApp(owner, '/settings'), owner);

  await expect(otherDevice.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test('Download your data exports a private link', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await owner.api.POST('/links', { body: { platform: 'x', handle: 'drafts', isPublic: false } });
  const page = await openApp(owner, '/settings');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download your data/ }).click();

  const filePath = await (await downloadEvent).path();
  const accountExport = JSON.parse(await readFile(filePath, 'utf8'));
  expect(accountExport.links).toMatchObject([{ url: 'https://x.com/drafts' }]);
});
