import { failRequests, setOffline, stallRequests, stubResponse } from '../support/network';
import { defineScene } from './defineScene';

const SEGMENT_SCENE_NAMES = {
  feed: 'network-feed',
  contacts: 'network-contacts',
  addedMe: 'network-added-me',
  viewedMe: 'network-viewed-me',
};

// The subtitle of every person's row joins the category and the time with this separator.
function waitForUserRow(page, t) {
  return page
    .getByRole('button', { name: t('components.separator') })
    .first()
    .waitFor();
}

async function submitId({ page, t }, input, buttonKey) {
  await page.getByRole('button', { name: t('network.addById.title') }).click();
  await page.getByLabel(t('network.addById.label')).fill(input);
  await page.getByRole('button', { name: t(buttonKey) }).click();
}

for (const [segment, sceneName] of Object.entries(SEGMENT_SCENE_NAMES)) {
  defineScene(sceneName, async ({ page, t, open }) => {
    await stubResponse(page, 'PUT /network/added-me/seen', {});
    await open(`/network?segment=${segment}`);
    await waitForUserRow(page, t);
  });

  defineScene(`${sceneName}-empty`, async ({ page, t, open, createUser }) => {
    await open(`/network?segment=${segment}`, { user: await createUser() });
    await page.getByText(t(`network.${segment}.emptyTitle`)).waitFor();
  });
}

defineScene('network-loading', async ({ page, open }) => {
  await stallRequests(page, 'GET /network/feed');
  await open('/network');
  await page.getByRole('progressbar').waitFor();
});

defineScene('network-error', async ({ page, t, open }) => {
  await failRequests(page, 'GET /network/feed');
  await open('/network');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

defineScene('network-contacts-no-match', async ({ page, t, open }) => {
  await open('/network?segment=contacts');
  await page.getByRole('searchbox').fill('Zebedee');
  await page.getByText(t('network.contacts.noMatchTitle')).waitFor();
});

defineScene('network-offline-scans', async (scene) => {
  const { page, t, open } = scene;
  await open('/network');
  await waitForUserRow(page, t);
  await setOffline(page, true);
  for (const shortId of ['R4TB8WZN', 'H6PC3VKE']) {
    await submitId(scene, shortId, 'network.addById.saveForLater');
    await page.getByLabel(t('network.addById.label')).waitFor({ state: 'detached' });
  }
});

defineScene('network-add-by-id', async ({ page, t, open }) => {
  await open('/network');
  await page.getByRole('button', { name: t('network.addById.title') }).click();
  await page.getByText(t('network.addById.hint')).waitFor();
});

defineScene('network-add-by-id-invalid', async (scene) => {
  const { page, t, open } = scene;
  await open('/network');
  await submitId(scene, 'R4TB 8WZ0', 'network.addById.openProfile');
  await page.getByText(t('network.addById.errors.excludedCharacter')).waitFor();
});

defineScene('search-prompt', async ({ page, t, open }) => {
  await open('/search');
  await page.getByText(t('network.search.promptTitle')).waitFor();
});

defineScene('search-results', async ({ page, open }) => {
  await open('/search');
  await page.getByRole('searchbox').fill('jo');
  await page.getByRole('button', { name: /^Jo/ }).first().waitFor();
});

defineScene('search-no-match', async ({ page, t, open }) => {
  await open('/search');
  await page.getByRole('searchbox').fill('Zebedee');
  await page.getByText(t('network.search.noMatchTitle')).waitFor();
});

for (const segment of ['feed', 'addedMe']) {
  defineScene(
    `${SEGMENT_SCENE_NAMES[segment]}-long-content`,
    async ({ page, t, open, signInUser }) => {
      await open(`/network?segment=${segment}`, { user: await signInUser('maximiliane') });
      await waitForUserRow(page, t);
    },
  );
}
