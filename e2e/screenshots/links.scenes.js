import { getRow } from '../support/links';
import { failRequests, setOffline, stallRequests } from '../support/network';
import { defineScene } from './defineScene';

/** Defines a scene that starts in the sample user's library. */
function defineLibraryScene(name, prepareScene) {
  defineScene(`links-${name}`, async ({ page, open, t }) => {
    await open('/links');
    // A click would scroll the list on a small screen.
    await getRow(page, 'Drafts').dispatchEvent('click');
    const pressButton = (key, values) =>
      page
        .getByRole('button', { name: t(key, values), exact: true })
        .last()
        .click();
    await prepareScene({ page, pressButton, t });
  });
}

/** Drags by mouse: the DevTools session of a touch drag would reset the shared page's safe areas. */
async function dragLink(page, title, distance) {
  const handle = page.getByTestId(`drag-handle-${title}`);
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2 + distance, { steps: 20 });
}

defineLibraryScene('library', async () => {});

defineLibraryScene('drag', ({ page }) => dragLink(page, 'Instagram', 24));

defineLibraryScene('offline', async ({ page, t }) => {
  await setOffline(page, true);
  await page.getByText(t('links.library.offline')).waitFor();
});

defineLibraryScene('order-failed', async ({ page, t }) => {
  await failRequests(page, 'PUT /links/order');
  await dragLink(page, 'Instagram', 90);
  await page.mouse.up();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});

defineLibraryScene('menu', ({ page }) => getRow(page, 'Showreel').click());

defineLibraryScene('qr-code', async ({ page, pressButton }) => {
  await getRow(page, 'Showreel').click();
  await pressButton('links.actions.showQrCode');
  await page.getByRole('img', { name: 'Showreel' }).waitFor();
});

defineLibraryScene('move', async ({ page, pressButton }) => {
  await getRow(page, 'Showreel').click();
  await pressButton('links.actions.moveToGroup');
  await page.getByRole('radio', { name: 'Work' }).waitFor();
});

defineLibraryScene('delete', async ({ page, pressButton }) => {
  await getRow(page, 'Showreel').click();
  await pressButton('common.delete');
  await page.getByRole('alertdialog').waitFor();
});

defineLibraryScene('selection', async ({ page, pressButton }) => {
  await pressButton('links.actions.select');
  await getRow(page, 'Showreel').click();
  await getRow(page, 'X').click();
});

for (const [name, searchText] of [
  ['search', 'sample'],
  ['search-empty', 'podcast'],
]) {
  defineLibraryScene(name, async ({ page, pressButton }) => {
    await pressButton('common.search');
    await page.getByRole('searchbox').fill(searchText);
  });
}

defineLibraryScene('group-menu', ({ pressButton }) =>
  pressButton('links.groups.options', { name: 'Work' }),
);

defineLibraryScene('group-name', async ({ page, pressButton, t }) => {
  await pressButton('links.groups.new');
  await page.getByLabel(t('links.groups.name')).fill('Work');
  await pressButton('links.groups.create');
});

defineLibraryScene('group-order', async ({ page, pressButton }) => {
  await pressButton('links.groups.options', { name: 'Social' });
  await pressButton('links.groups.reorder');
  await page.getByTestId('drag-handle-Work').waitFor();
});

defineScene('links-group-empty', async ({ createUser, open, page }) => {
  const user = await createUser();
  await user.api.POST('/link-groups', { body: { name: 'Press' } });
  await user.api.POST('/links', { body: { platform: 'kofi', handle: 'sample', isPublic: true } });
  await open('/links', { user });
  await getRow(page, 'Press').waitFor();
});

for (const [name, subject] of [
  ['pro', 'priya'],
  ['long-content', 'maximiliane'],
]) {
  defineScene(`links-${name}`, async ({ open, page, signInUser }) => {
    await open('/links', { user: await signInUser(subject) });
    await page.getByTestId('link-list').waitFor();
  });
}

defineScene('links-empty', async ({ createUser, open, page, t }) => {
  await open('/links', { user: await createUser() });
  await page.getByRole('button', { name: t('links.paste.title') }).waitFor();
});

defineScene('links-loading', async ({ open, page }) => {
  await stallRequests(page, 'GET /links');
  await open('/links');
  await page.getByRole('progressbar').waitFor();
});

defineScene('links-error', async ({ open, page, t }) => {
  await failRequests(page, 'GET /links');
  await open('/links');
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
});
