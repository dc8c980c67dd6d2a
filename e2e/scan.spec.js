import { readFile } from 'node:fs/promises';

import { CAMERA_LAUNCH_OPTIONS, setCameraImage } from './support/camera';
import { expect, test } from './support/fixtures';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });

test('acceptance check 5: scanning the exported code and adding connects two users', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser({ displayName: 'Ana Duarte' });
  const viewer = await createUser({ displayName: 'Ben Carter' });
  const ownerPage = await openApp(owner, '/share');
  const download = ownerPage.waitForEvent('download');
  await ownerPage.getByRole('button', { name: 'Share image' }).click();
  await setCameraImage(await readFile(await (await download).path()));

  const viewerPage = await openApp(viewer, '/network?segment=contacts', {
    permissions: ['camera'],
  });
  await viewerPage.getByRole('button', { name: 'Scan a code' }).first().click();
  await viewerPage.getByRole('button', { name: 'Add contact' }).click();
  await viewerPage.getByRole('button', { name: 'Remove contact' }).waitFor();

  await viewerPage.goto('/network?segment=contacts');
  await expect(viewerPage.getByRole('button', { name: 'Ana Duarte' })).toBeVisible();
  await ownerPage.goto('/network?segment=addedMe');
  await expect(ownerPage.getByRole('button', { name: 'Add back: Ben Carter' })).toBeVisible();
});

test('acceptance check 6: a denied camera shows the explanation and both alternatives', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/scan', { permissions: [] });

  await expect(page.getByText('Allow camera access to scan profile codes.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Type ID instead' })).toBeVisible();
});
