import { expect, test } from './support/fixtures';

test('a bookmark from Feed reads "No longer available" once its link is private', async ({
  createUser,
  openApp,
}) => {
  const [owner, viewer] = await Promise.all([createUser(), createUser()]);
  const link = await owner.api.POST('/links', {
    body: { platform: 'instagram', handle: 'sample.maker', title: 'Sketches', isPublic: true },
  });
  await viewer.api.PUT('/contacts/{shortId}', {
    params: { path: { shortId: owner.shortId } },
    body: { source: 'id' },
  });
  const page = await openApp(viewer, '/network');
  await page.getByRole('button', { name: 'Bookmark Sketches' }).click();
  await page.getByRole('button', { name: 'Bookmarks' }).click();
  await page.getByRole('button', { name: 'Open the profile of' }).waitFor();

  await owner.api.PATCH('/links/{id}', {
    params: { path: { id: link.id } },
    body: { isPublic: false },
  });
  await page.reload();

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByText('Sketches')).toHaveCount(0);
});
