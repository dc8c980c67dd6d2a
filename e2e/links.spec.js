import brandGlyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_brand.json';

import { expect, test } from './support/fixtures';
import { createLinks, getRow, startDrag, subscribeToPro } from './support/links';
import { setOffline, waitForPersistedQuery } from './support/network';

const buildTitles = (count) => Array.from({ length: count }, (_, index) => `Link ${index + 1}`);
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Returns the titles that the server has in a group, or of all links without `groupName`. */
async function fetchTitles(user, groupName) {
  const { groups, links } = await user.api.GET('/links');
  const groupId = groups.find(({ name }) => name === groupName)?.id ?? null;
  return links.filter((link) => link.groupId === groupId).map(({ title }) => title);
}

/** Drags the link `title` down until it follows the row `targetTitle`. */
async function dragBelow(page, title, targetTitle) {
  const source = await getRow(page, title).boundingBox();
  const target = await getRow(page, targetTitle).boundingBox();
  const endDrag = await startDrag(page, title, target.y + target.height - source.y - source.height);
  await endDrag();
}

test('acceptance check 2: an Instagram handle becomes a URL with its icon', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp(await createUser(), '/links');

  await getButton(page, 'Add link').click();
  await page.getByLabel('Username or link').fill('@sample.maker');
  await getButton(page, 'Save link').click();

  const row = getRow(page, 'Instagram');
  await expect(row.getByText('instagram.com/sample.maker', { exact: true })).toBeVisible();
  await expect(row.getByText(String.fromCodePoint(brandGlyphs.instagram))).toBeVisible();
});

test('acceptance check 3: Add opens the paywall for a free user with 10 links', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await createLinks(owner, buildTitles(10));
  const page = await openApp(owner, '/links');

  await getButton(page, 'Add').click();

  await expect(getButton(page, 'Subscribe')).toBeVisible();
  expect(await fetchTitles(owner)).toHaveLength(10);
});

test('acceptance check 4: another user does not see a private link', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await createLinks(owner, ['Portfolio']);
  const ownerPage = await openApp(owner, '/links');
  await getButton(ownerPage, 'Add').click();
  await ownerPage.getByLabel('Username or link').fill('family.photos');
  await ownerPage.getByRole('switch', { name: 'Public' }).click();
  await getButton(ownerPage, 'Save link').click();
  await expect(getRow(ownerPage, 'Instagram')).toContainText('Private');

  const viewerPage = await openApp(await createUser(), `/p/${owner.shortId}`);

  await expect(viewerPage.getByRole('link')).toHaveText([/Portfolio/]);
});

test('acceptance check 12: a cold start in airplane mode shows cached links read-only', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await createLinks(owner, ['Portfolio']);
  const page = await openApp(owner);
  await waitForPersistedQuery(page, 'links');

  await setOffline(page, true);
  await page.reload();
  await page.getByRole('button', { name: /Link library/ }).click();

  await expect(getRow(page, 'Portfolio')).toBeVisible();
  await expect(page.getByText(/Offline.*Showing your saved links/)).toBeVisible();
  await expect(getButton(page, 'Add')).toBeDisabled();
});

test('dragging a link into another group saves its position', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await createLinks(owner, ['Reel', 'Blog'], 'Social');
  await createLinks(owner, ['Portfolio', 'Rates'], 'Work');
  const page = await openApp(owner, '/links');

  await dragBelow(page, 'Reel', 'Portfolio');

  await expect.poll(() => fetchTitles(owner, 'Work')).toEqual(['Portfolio', 'Reel', 'Rates']);
});

test('dragging a link under a collapsed group appends it', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await createLinks(owner, ['Reel', 'Blog'], 'Social');
  await createLinks(owner, ['Portfolio', 'Rates'], 'Work');
  const page = await openApp(owner, '/links');
  await getRow(page, 'Work').click();

  await dragBelow(page, 'Reel', 'Work');

  await expect.poll(() => fetchTitles(owner, 'Work')).toEqual(['Portfolio', 'Rates', 'Reel']);
});

test('dragging works after the group above has been expanded', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await createLinks(owner, ['Reel', 'Blog'], 'Social');
  await createLinks(owner, ['Portfolio', 'Rates', 'Shop'], 'Work');
  const page = await openApp(owner, '/links');
  await getRow(page, 'Social').click();
  await getRow(page, 'Social').click();

  await dragBelow(page, 'Portfolio', 'Rates');

  await expect.poll(() => fetchTitles(owner, 'Work')).toEqual(['Rates', 'Portfolio', 'Shop']);
});

test('dragging to the bottom edge scrolls, and the drop keeps the scroll position', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await subscribeToPro(owner);
  await createLinks(owner, buildTitles(50));
  const page = await openApp(owner, '/links');
  // The first 10 rows are never unmounted, so a later one is dragged across the list's window.
  await getRow(page, 'Link 11').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const { y, height } = await getRow(page, 'Link 11').boundingBox();

  const endDrag = await startDrag(page, 'Link 11', page.viewportSize().height - y - height);
  await expect(getButton(page, 'New group')).toBeInViewport({ ratio: 1 });
  await expect(getRow(page, 'Link 11')).toBeInViewport();
  await endDrag();

  await expect.poll(async () => (await fetchTitles(owner)).at(-1)).toBe('Link 11');
  await expect(getRow(page, 'Link 50')).toBeInViewport();
});

test('dragging a group saves the order of the groups', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await createLinks(owner, ['Reel'], 'Social');
  await createLinks(owner, ['Portfolio'], 'Work');
  const page = await openApp(owner, '/links');
  await getButton(page, 'Options for Social').click();
  await getButton(page, 'Reorder groups').click();

  const endDrag = await startDrag(page, 'Social', 64);
  await endDrag();

  await expect
    .poll(() => owner.api.GET('/links'))
    .toMatchObject({ groups: [{ name: 'Work' }, { name: 'Social' }] });
});

test('retrying Paste several after a lost response stores each link once', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  await createLinks(owner, buildTitles(8));
  const page = await openApp(owner, '/links/paste');
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/links/batch', dropResponse, { times: 1 });
  await page.getByLabel('Text with links').fill('Code: github.com/sample\nShop: example.org');
  await getButton(page, 'Save 2 links').click();

  await getButton(page, 'Retry').click();

  await expect(page.getByText('2 links added')).toBeVisible();
  expect((await fetchTitles(owner)).slice(8)).toEqual(['Code', 'Shop']);
});
