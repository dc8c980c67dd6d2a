import { expect, test } from './support/fixtures';

test('acceptance check 11: a blocked user who enters the ID sees "Profile unavailable"', async ({
  createUser,
  openApp,
}) => {
  const blocker = await createUser({ displayName: 'Ana Blocker' });
  const blocked = await createUser({ displayName: 'Ben Blocked' });
  const blockerPage = await openApp(blocker, `/p/${blocked.shortId}`);
  await blockerPage.getByRole('button', { name: 'More actions' }).click();
  await blockerPage.getByRole('button', { name: /^Block/ }).click();
  await blockerPage.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await blockerPage.getByText('Ben Blocked blocked').waitFor();

  const blockedPage = await openApp(blocked, '/network');
  await blockedPage.getByRole('button', { name: 'Add by ID' }).click();
  await blockedPage.getByRole('textbox').fill(blocker.shortId);
  await blockedPage.getByRole('textbox').press('Enter');

  await expect(blockedPage.getByText('Profile unavailable')).toBeVisible();
});
