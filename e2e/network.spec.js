import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

// The database outlives a test run, so a searched name must be unique.
const createUniqueName = () => `Émile ${randomUUID().slice(0, 8)}`;

async function searchName(page, name) {
  await page.getByRole('button', { name: 'Search by name' }).click();
  await page.getByRole('searchbox', { name: 'Search by name' }).fill(name);
}

test('acceptance check 7: search does not find a user who is not discoverable', async ({
  createUser,
  openApp,
}) => {
  const { displayName } = await createUser({ displayName: createUniqueName() });
  const page = await openApp(await createUser(), '/network');

  await searchName(page, displayName);

  await expect(page.getByRole('heading', { name: 'No one found' })).toBeVisible();
});

test('search finds a discoverable user without case or accents', async ({
  createUser,
  openApp,
}) => {
  const { api, displayName } = await createUser({ displayName: createUniqueName() });
  await api.PATCH('/me/settings', { body: { discoverable: true } });
  const page = await openApp(await createUser(), '/network');

  await searchName(page, displayName.replace('É', 'e'));

  await expect(page.getByRole('button', { name: `Add: ${displayName}` })).toBeVisible();
});

test('a lower-case, hyphenated ID opens the profile', async ({ createUser, openApp }) => {
  const { shortId } = await createUser({ displayName: 'Ana Duarte' });
  const page = await openApp(await createUser(), '/network');

  await page.getByRole('button', { name: 'Add by ID' }).click();
  await page
    .getByLabel('Octavo ID')
    .fill(`${shortId.slice(0, 4)}-${shortId.slice(4)}`.toLowerCase());
  await page.getByRole('button', { name: 'Open profile' }).click();

  await expect(page.getByRole('heading', { name: 'Ana Duarte' })).toBeVisible();
});
