import { setOffline } from '../support/network';
import { defineScene } from './defineScene';

defineScene('settings', async ({ page, t, open }) => {
  await open('/settings');
  await page.getByText(t('settings.discoverableHint')).waitFor();
});

defineScene('settings-end', async ({ page, t, open, signInUser }) => {
  await open('/settings', { user: await signInUser('priya') });
  await page.getByText(t('legal.credits.title')).scrollIntoViewIfNeeded();
});

defineScene('settings-offline', async ({ page, t, open }) => {
  await open('/settings');
  await page.getByText(t('settings.discoverableHint')).waitFor();
  await setOffline(page, true);
});

defineScene('settings-proposal-policy', async ({ page, t, open }) => {
  await open('/settings');
  await page.getByText(t('settings.proposalPolicy')).click();
});

defineScene('settings-language', async ({ page, t, open }) => {
  await open('/settings');
  await page.getByText(t('settings.language')).click();
});

defineScene('settings-sign-out', async ({ page, t, open }) => {
  await open('/settings');
  await page.getByText(t('settings.signOut')).click();
});

defineScene('settings-notifications', async ({ page, t, open }) => {
  await open('/settings/notifications');
  await page.getByText(t('settings.notifications.footnote')).waitFor();
});

for (const name of ['terms', 'privacy', 'credits']) {
  defineScene(`settings-${name}`, async ({ page, open }) => {
    await open(`/legal/${name}`);
    await page.getByRole('heading').first().waitFor();
  });
}
