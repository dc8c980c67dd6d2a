import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildLink } from '@test/fixtures/links';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const PATH = '/settings/delete-account';
const BILLING_WARNING = /^Deleting doesn't cancel Pro/;

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

async function enterShortId(input) {
  await fillField('Type your ID, K7M2 QX9D, to confirm', input);
}

async function submitDeletion() {
  await enterShortId('K7M2QX9D');
  await pressButton('Delete my account');
}

test("shows the server's counts", async () => {
  await renderApp(PATH, { records: { links: [buildLink()] } });

  expect(await screen.findByText('1 link and 0 places')).toBeOnTheScreen();
});

test('shows the erase date', async () => {
  await renderApp(PATH);

  expect(await screen.findByText(/erased by February 6, 2027/)).toBeOnTheScreen();
});

test('tells a subscriber that store billing continues', async () => {
  await renderApp(PATH, { user: { plan: 'pro', proUntil: '2099-01-01T00:00:00Z' } });

  expect(await screen.findByText(BILLING_WARNING)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
});

test('shows no billing warning on the free plan', async () => {
  await renderApp(PATH);
  await screen.findByText("This can't be undone");

  expect(screen.queryByText(BILLING_WARNING)).not.toBeOnTheScreen();
});

test.each(['K7M2QX9D', ' k7m2 qx9d ', 'K7M2-QX9D', 'K٧M٢QX٩D'])(
  'enables deletion for the input "%s"',
  async (input) => {
    await renderApp(PATH);

    await enterShortId(input);

    expect(getDeleteButton()).toBeEnabled();
  },
);

test('refuses another ID', async () => {
  await renderApp(PATH);

  await enterShortId('R4TB8WZN');

  expect(screen.getByText("That doesn't match your ID.")).toBeOnTheScreen();
  expect(getDeleteButton()).toBeDisabled();
});

test('disables deletion while offline', async () => {
  const { setOffline } = await renderApp(PATH);
  await enterShortId('K7M2QX9D');

  await setOffline(true);

  expect(getDeleteButton()).toBeDisabled();
});

test('sends the typed ID and confirms the deletion', async () => {
  const { api } = await renderApp(PATH);

  await submitDeletion();

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(api.getRequests('deleteAccount')).toMatchObject([{ body: { shortId: 'K7M2QX9D' } }]);
});

test('wipes the token and the device storage', async () => {
  const { services } = await renderApp(PATH);
  await advanceTime(2000);
  expect(await AsyncStorage.getAllKeys()).not.toEqual([]);

  await submitDeletion();
  await advanceTime(2000);

  expect(await services.tokenStorage.readSession()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('leads from the confirmation to Sign-in', async () => {
  await renderApp(PATH);
  await submitDeletion();

  await pressButton('Done');

  expect(screen).toHavePathname('/sign-in');
});

test('ends at Sign-in when a retry follows a lost response', async () => {
  const { api } = await renderApp(PATH, { errors: { deleteAccount: 'network_error' } });
  await submitDeletion();
  await screen.findByText(/^Couldn't reach Octavo/);

  api.setError('deleteAccount', 'unauthorized');
  await pressButton('Delete my account');

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
});

test('does not show the confirmation to a signed-in user who follows a link to it', async () => {
  await renderApp('/account-deleted?eraseBy=2027-02-06');

  await waitFor(() => expect(screen).toHavePathname('/'));
});
