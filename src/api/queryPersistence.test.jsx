import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { buildBookmark } from '@test/fixtures/bookmarks';
import { buildLink } from '@test/fixtures/links';
import queryCacheVersion1 from '@test/fixtures/queryCacheVersion1.json';
import { buildUser } from '@test/fixtures/user';
import { advanceTime, renderApp } from '@test/renderApp';

const CACHE_KEY = `user:${buildUser().id}:queries`;
const DAY_MS = 24 * 60 * 60 * 1000;
const records = { links: [buildLink({ title: 'Showreel', isPublic: true })] };

test('a warm start shows Home and Share before any response', async () => {
  const { api, restartApp } = await renderApp('/', { records });
  api.requestLog.forEach(({ operationId }) => api.pause(operationId));

  await restartApp('/');
  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Showreel')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(screen.getByRole('img', { name: 'QR code for your profile' })).toBeOnTheScreen();
});

test('an offline start sends no request', async () => {
  const { api, restartApp } = await renderApp('/', { records });
  api.requestLog.length = 0;

  await restartApp('/', { isOffline: true });

  expect(screen.getByText('Showreel')).toBeOnTheScreen();
  expect(api.requestLog).toEqual([]);
});

test("a warm start replaces the cached data with the server's", async () => {
  const { api, restartApp } = await renderApp('/');
  api.records.user.displayName = 'Maya Lind';

  await restartApp('/');

  expect(await screen.findByText('Maya Lind')).toBeOnTheScreen();
});

test('the cache survives a failed refetch', async () => {
  const { api, restartApp } = await renderApp('/', { records });
  api.setError('getLinkLibrary', 'service_unavailable');
  await restartApp('/');

  await restartApp('/', { isOffline: true });

  expect(screen.getByText('Showreel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('the cache does not expire', async () => {
  const { restartApp } = await renderApp('/', { records });
  await advanceTime(2500);
  jest.setSystemTime(Date.now() + 60 * DAY_MS);

  await restartApp('/', { isOffline: true });

  expect(screen.getByText('Showreel')).toBeOnTheScreen();
});

test("the cache holds no other user's data", async () => {
  await renderApp('/bookmarks', { records: { bookmarks: [buildBookmark()] } });
  await advanceTime(2500);

  const { queries } = JSON.parse(await AsyncStorage.getItem(CACHE_KEY)).clientState;

  expect(queries.map(({ queryKey }) => queryKey[0]).sort()).toEqual([
    'currentUser',
    'links',
    'places',
    'summary',
  ]);
});

test.each([
  ['/', 'Maya Okafor'],
  ['/links', 'Showreel'],
  ['/places', 'Lisbon'],
])('a version 1 cache opens %s offline', async (href, expectedText) => {
  await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(queryCacheVersion1));

  await renderApp(href, { isOffline: true });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a corrupt cache is replaced from the server', async () => {
  // The library logs the parse error outside production.
  console.error.mockImplementationOnce(() => {});
  console.warn.mockImplementationOnce(() => {});
  await AsyncStorage.setItem(CACHE_KEY, '{"clientState":');

  await renderApp('/', { records });

  expect(screen.getByText('Showreel')).toBeOnTheScreen();
});
