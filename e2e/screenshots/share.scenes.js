import { setOffline } from '../support/network';
import { defineScene } from './defineScene';

defineScene('share-code', async ({ page, t, open }) => {
  await open('/share');
  await page.getByRole('img', { name: t('share.profileCodeLabel') }).waitFor();
});

defineScene('share-contact-card', async ({ page, t, open }) => {
  await open('/share');
  await page.getByRole('tab', { name: t('share.contactCard') }).click();
  await page.getByText(t('share.includedLinks', { titles: '' })).waitFor();
});

defineScene('share-offline-copied', async ({ page, t, open }) => {
  await open('/share');
  const copyButton = page.getByRole('button', { name: t('share.copyId'), exact: true });
  await copyButton.waitFor();
  await setOffline(page, true);
  await copyButton.click();
  await page.getByText(t('components.shortIdCopied')).waitFor();
});
