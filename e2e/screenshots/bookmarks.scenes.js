import { failRequests, setOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

async function openBookmarks({ page, t, open }) {
  await open('/bookmarks');
  await page.getByText(t('common.noLongerAvailable')).first().waitFor();
}

defineScene('bookmarks-list', openBookmarks);

defineScene('bookmarks-offline', async (scene) => {
  await openBookmarks(scene);
  await setOffline(scene.page, true);
});

defineScene('bookmarks-empty', async ({ page, t, open, createUser }) => {
  await open('/bookmarks', { user: await createUser() });
  await page.getByText(t('bookmarks.emptyTitle')).waitFor();
});

defineScene('bookmarks-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /bookmarks');
  await open('/bookmarks');
  await page.getByRole('progressbar').waitFor();
});

defineScene('bookmarks-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /bookmarks');
  await open('/bookmarks');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

defineScene('bookmarks-long-content', async ({ page, open, signInUser }) => {
  await open('/bookmarks', { user: await signInUser('maximiliane') });
  await page.getByRole('link').first().waitFor();
});
