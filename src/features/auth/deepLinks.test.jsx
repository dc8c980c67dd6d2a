import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildProfile } from '@test/fixtures/profile';
import { buildUser } from '@test/fixtures/user';
import { advanceTime, renderApp } from '@test/renderApp';

import { redirectSystemPath } from './redirectSystemPath';

const PROFILE_PATHNAME = '/p/R4TW8NB3';
const records = { profiles: [buildProfile({ shortId: 'R4TW8NB3', displayName: 'Jonas Lind' })] };

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

test('a profile link opens above Home', async () => {
  await renderApp(PROFILE_PATHNAME, { records });
  expect(screen.getByText('Jonas Lind')).toBeOnTheScreen();

  act(() => router.back());

  expect(screen).toHavePathname('/');
});

test('a profile link opens after sign-in', async () => {
  await renderApp(PROFILE_PATHNAME, { user: null, records });

  await press('button', 'Continue with Google');

  expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
});

test('a profile link opens after sign-in and onboarding', async () => {
  const user = buildUser({ shortId: null });
  await renderApp(PROFILE_PATHNAME, { user: null, records: { ...records, user } });

  await press('button', 'Continue with Google');
  await press('radio', 'Filmmaker');
  await press('button', 'Get my code');

  expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
});

test('Back from a resumed profile link leads to Home and no further', async () => {
  await renderApp(PROFILE_PATHNAME, { user: null, records });
  await press('button', 'Continue with Google');

  await press('button', 'Back');

  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('a profile link opens after the sign-in that an expired session requires', async () => {
  const errors = { getProfile: 'unauthorized' };
  const { api } = await renderApp(PROFILE_PATHNAME, { records, errors });
  api.clearError('getProfile');

  await press('button', 'Continue with Google');

  expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
});

test('the profile that was open at a 401 is not opened for another account', async () => {
  const errors = { getProfile: 'unauthorized' };
  const { api } = await renderApp(PROFILE_PATHNAME, { records, errors });
  api.records.user = buildUser({ id: '11111111-1111-4111-8111-111111111111', shortId: 'B2C3D4E5' });

  await press('button', 'Continue with Google');

  expect(screen).toHavePathname('/');
  expect(api.getRequests('getProfile')).toHaveLength(1);
});

test('a profile link that arrives during Onboarding waits for the form and its input', async () => {
  await renderApp('/', { user: { shortId: null }, records });
  await press('radio', 'Filmmaker');

  act(() => router.navigate(PROFILE_PATHNAME));
  await advanceTime(10);
  expect(screen).toHavePathname('/onboarding');

  await press('button', 'Get my code');
  expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
});

test('a guarded route other than a profile is not resumed', async () => {
  await renderApp('/settings/delete-account', { user: null });

  await press('button', 'Continue with Google');

  expect(screen).toHavePathname('/');
});

test.each(['/sign-in', '/onboarding'])('%s leads an onboarded user to Home', async (href) => {
  await renderApp(href);

  expect(await screen.findByText('Public links')).toBeOnTheScreen();
});

test.each([
  ['com.octavo.app:/oauthredirect?code=abc', false, null],
  ['com.octavo.app://oauthredirect?code=abc', true, '/'],
  ['app://p/R4TW8NB3', false, 'app://p/R4TW8NB3'],
])('redirectSystemPath maps %s (initial: %s) to %s', (path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});
