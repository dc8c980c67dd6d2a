import jpeg from 'jpeg-js';

import { expect, test } from './support/fixtures';
import { API_URL } from './support/servers';

function createJpegFile(width, height) {
  const { data } = jpeg.encode({ width, height, data: Buffer.alloc(width * height * 4, 128) });
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: data };
}

test('a photo above the server limit is cropped, resized and uploaded', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const page = await openApp(owner, '/edit-profile');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(createJpegFile(3000, 2100));
  await page.getByRole('button', { name: 'Change photo' }).waitFor();

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByText('Profile saved').waitFor();

  const { photoUrl } = await owner.api.GET('/me');
  await expect(page.locator(`img[src="${API_URL}${photoUrl}"]`)).toBeVisible();
  await expect(await page.request.get(API_URL + photoUrl)).toBeOK();
});
