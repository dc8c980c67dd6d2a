import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '@test/fixtures/user';
import { advanceTime, renderApp } from '@test/renderApp';

function getGoogleButton() {
  return screen.getByRole('button', { name: 'Continue with Google' });
}

test('opens at Sign-in without a session', async () => {
  const { api } = await renderApp('/', { user: null });

  expect(screen).toHavePathname('/sign-in');
  expect(api.requestLog).toEqual([]);
});

test('leads a returning user to Home', async () => {
  await renderApp('/', { user: null });

  await userEvent.press(getGoogleButton());

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test('leads a new user to Onboarding', async () => {
  await renderApp('/', { user: null, records: { user: buildUser({ shortId: null }) } });

  await userEvent.press(getGoogleButton());

  await waitFor(() => expect(screen).toHavePathname('/onboarding'));
});

test("sends the ID token with the device's language and time zone", async () => {
  const { api } = await renderApp('/', { user: null });

  await userEvent.press(getGoogleButton());
  await advanceTime(0);

  expect(api.getRequests('signInWithGoogle')).toMatchObject([
    { body: { idToken: 'dev:maya', locale: 'en', timeZone: 'UTC' } },
  ]);
});

test('stays without an error when the user cancels', async () => {
  const auth = { requestIdToken: async () => null };
  const { api } = await renderApp('/', { user: null, services: { auth } });

  await userEvent.press(getGoogleButton());
  await advanceTime(0);

  expect(getGoogleButton()).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(api.requestLog).toEqual([]);
});

test('shows "No connection" and disables the button while offline', async () => {
  await renderApp('/', { user: null, isOffline: true });

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(getGoogleButton()).toBeDisabled();
});

test('enables the button when the connection returns', async () => {
  const { setOffline } = await renderApp('/', { user: null, isOffline: true });

  await setOffline(false);

  expect(screen.queryByText('No connection')).toBeNull();
  expect(getGoogleButton()).toBeEnabled();
});

test('disables the button while the request is pending', async () => {
  await renderApp('/', { user: null, paused: ['signInWithGoogle'] });

  await userEvent.press(getGoogleButton());

  await waitFor(() => expect(getGoogleButton()).toBeDisabled());
});

test("reports a failure of Google's flow", async () => {
  const auth = { requestIdToken: () => Promise.reject(new Error('invalid_grant')) };
  await renderApp('/', { user: null, services: { auth } });

  await userEvent.press(getGoogleButton());

  expect(await screen.findByText("Couldn't sign you in")).toBeOnTheScreen();
  expect(getGoogleButton()).toBeEnabled();
});

test('names the reason when the server refuses', async () => {
  await renderApp('/', { user: null, errors: { signInWithGoogle: 'account_suspended' } });

  await userEvent.press(getGoogleButton());

  expect(await screen.findByRole('alert')).toHaveTextContent('This account has been suspended.');
});

test.each([
  ['Terms', '/legal/terms'],
  ['Privacy notice', '/legal/privacy'],
])('opens %s without a session', async (name, expectedPathname) => {
  await renderApp('/', { user: null });

  await userEvent.press(screen.getByRole('link', { name }));

  expect(screen).toHavePathname(expectedPathname);
});
