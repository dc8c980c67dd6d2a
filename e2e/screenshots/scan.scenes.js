import { toBuffer } from 'qrcode';

import { CAMERA_LAUNCH_OPTIONS, setCameraImage } from '../support/camera';
import { test } from '../support/fixtures';
import { setOffline } from '../support/network';
import { defineScene } from './defineScene';

test.use({ launchOptions: CAMERA_LAUNCH_OPTIONS });

async function setCameraCode(page, content) {
  await setCameraImage(await toBuffer(content, { scale: 8 }));
  await page.context().grantPermissions(['camera']);
}

defineScene('scan-invalid-code', async ({ page, t, open }) => {
  await setCameraCode(page, 'https://example.com/menu');
  await open('/scan');
  await page.getByText(t('scan.notProfileCode')).waitFor();
});

defineScene('scan-offline', async ({ page, t, open, createUser }) => {
  await setCameraCode(page, 'app://p/R4TB8WZN');
  await open('/network', { user: await createUser() });
  await page.getByText(t('network.feed.emptyTitle')).waitFor();
  await setOffline(page, true);
  await page.getByText(t('network.scanCode')).click();
  await page.getByRole('button', { name: t('scan.torch') }).click();
  await page.getByText('R4TB 8WZN').filter({ visible: true }).waitFor();
});

defineScene('scan-denied', async ({ page, t, open }) => {
  await page.context().grantPermissions([]);
  await open('/scan');
  await page.getByText(t('scan.deniedTitle')).waitFor();
});

defineScene(
  'scan-camera-failed',
  async ({ page, t, open, createUser }) => {
    await open('/network', { user: await createUser() });
    await page.evaluate(() => {
      // The first call is the permission request; the second starts the preview.
      navigator.mediaDevices.getUserMedia = async () => {
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('camera in use'));
        return new MediaStream();
      };
    });
    await page.getByText(t('network.scanCode')).click();
    await page.getByText(t('scan.failedTitle')).waitFor();
  },
  { expectedLogPattern: /Error requesting UserMedia/ },
);
