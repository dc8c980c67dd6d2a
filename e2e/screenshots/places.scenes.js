import { failRequests, setOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

async function openPlaces({ page, t, open }) {
  await open('/places');
  await page.getByText(t('places.privacyNote')).waitFor();
}

async function openMenu(scene) {
  const { page, t, user } = scene;
  const { items } = await user.api.GET('/places');
  await openPlaces(scene);
  await page.getByRole('button', { name: t('places.options', { name: items[0].name }) }).click();
}

defineScene('places-list', openPlaces);

defineScene('places-menu', openMenu);

defineScene('places-rename', async (scene) => {
  const { page, t } = scene;
  await openMenu(scene);
  await page.getByRole('button', { name: t('places.rename.action') }).click();
  await page.getByRole('textbox').waitFor();
});

defineScene('places-delete', async (scene) => {
  const { page, t } = scene;
  await openMenu(scene);
  await page.getByRole('button', { name: t('common.delete') }).click();
  await page.getByRole('alertdialog').waitFor();
});

defineScene('places-offline', async (scene) => {
  await openPlaces(scene);
  await setOffline(scene.page, true);
});

defineScene('places-empty', async ({ page, t, open, createUser }) => {
  await open('/places', { user: await createUser() });
  await page.getByText(t('places.emptyTitle')).waitFor();
});

defineScene('places-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /places');
  await open('/places');
  await page.getByRole('progressbar').waitFor();
});

defineScene('places-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /places');
  await open('/places');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

defineScene('places-add-prompt', async ({ page, t, open }) => {
  await open('/places/add');
  await page.getByText(t('places.add.promptTitle')).waitFor();
});

defineScene('places-add-results', async ({ page, open }) => {
  await open('/places/add');
  await page.getByRole('searchbox').fill('Lisbon');
  await page.getByRole('button', { name: 'Lisbon' }).first().waitFor();
});

defineScene('places-add-no-match', async ({ page, t, open }) => {
  await open('/places/add');
  await page.getByRole('searchbox').fill('Qqqzzz');
  await page.getByText(t('places.add.noMatchTitle')).waitFor();
});

defineScene('places-long-content', async ({ page, open, signInUser }) => {
  await open('/places', { user: await signInUser('maximiliane') });
  await page.getByRole('link').first().waitFor();
});
