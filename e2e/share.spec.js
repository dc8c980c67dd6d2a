import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures';
import { decodeQrCode } from './support/qrCode';

async function exportImage(page) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

for (const theme of ['light', 'indigo']) {
  test(`the PNG exported in ${theme} decodes to the profile code`, async ({
    createUser,
    openApp,
  }) => {
    const owner = await createUser();
    await owner.api.PATCH('/me/settings', { body: { theme } });
    const page = await openApp(owner, '/share');

    const image = await exportImage(page);

    expect(decodeQrCode(image)).toBe(`app://p/${owner.shortId}`);
  });
}

test('the PNG exported in indigo has an opaque white background', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await owner.api.PATCH('/me/settings', { body: { theme: 'indigo' } });
  const page = await openApp(owner, '/share');

  const { data, width, height } = PNG.sync.read(await exportImage(page));

  const marginPixelOffset = (Math.floor(height / 2) * width + 4) * 4;
  expect([...data.subarray(marginPixelOffset, marginPixelOffset + 4)]).toEqual([
    255, 255, 255, 255,
  ]);
});

test('the exported contact card decodes to a vCard', async ({ createUser, openApp }) => {
  const owner = await createUser({ displayName: 'Émile, Films' });
  await owner.api.POST('/links', { body: { platform: 'x', handle: 'emile', isPublic: true } });
  const page = await openApp(owner, '/share');
  await page.getByRole('tab', { name: 'Contact card' }).click();
  await page.getByText('Includes X').waitFor();

  const image = await exportImage(page);

  expect(decodeQrCode(image).split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:;Émile\\, Films;;;',
    'FN:Émile\\, Films',
    'URL:https://x.com/emile',
    `NOTE:Octavo ID ${owner.shortId}`,
    'END:VCARD',
    '',
  ]);
});
