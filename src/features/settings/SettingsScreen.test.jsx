import { screen, waitFor } from '@testing-library/react-native';

import { openSubscriptionManagement } from '@/features/subscription/openSubscriptionManagement';
import { renderApp } from '@test/renderApp';
import { pressButton, pressControl, pressDialogButton } from '@test/userActions';

jest.mock('@/features/subscription/openSubscriptionManagement', () => ({
  openSubscriptionManagement: jest.fn(async () => {}),
}));

test('saves Discoverable', async () => {
  const { api } = await renderApp('/settings');

  await pressControl('switch', 'Discoverable');

  await waitFor(() => expect(api.records.user.discoverable).toBe(true));
});

test('restores a switch when its save fails', async () => {
  await renderApp('/settings', { errors: { updateSettings: 'internal_error' } });

  await pressControl('switch', 'Discoverable');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('switch', { name: 'Discoverable' })).not.toBeChecked();
});

test('saves the proposal policy', async () => {
  const { api } = await renderApp('/settings');

  await pressButton(/^Who can send proposals/);
  await pressControl('radio', /^Nobody/);

  await waitFor(() => expect(api.records.user.proposalPolicy).toBe('nobody'));
});

test('saves the appearance', async () => {
  const { api } = await renderApp('/settings');

  await pressControl('radio', 'Indigo');

  await waitFor(() => expect(api.records.user.theme).toBe('indigo'));
});

test('translates the screen into the selected language', async () => {
  await renderApp('/settings');

  await pressButton(/^Language/);
  await pressControl('radio', 'Deutsch');

  expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
});

test('disables the settings while offline', async () => {
  const { setOffline } = await renderApp('/settings');

  await setOffline(true);

  expect(screen.getByRole('switch', { name: 'Discoverable' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Indigo' })).toBeDisabled();
});

test('Manage subscription opens the paywall on the free plan', async () => {
  await renderApp('/settings');

  await pressButton(/^Manage subscription/);

  expect(screen).toHavePathname('/paywall');
});

test('Manage subscription opens the store for a subscriber', async () => {
  await renderApp('/settings', { user: { plan: 'pro', proUntil: '2099-01-01T00:00:00Z' } });

  await pressButton(/^Manage subscription/);

  expect(openSubscriptionManagement).toHaveBeenCalledTimes(1);
});

test('revokes the session after Sign out is confirmed', async () => {
  const { api } = await renderApp('/settings');

  await pressButton(/^Sign out/);
  await pressDialogButton('Sign out');

  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(api.getRequests('deleteSession')).toHaveLength(1);
});

test.each([
  ['Terms', 'Fair use'],
  ['Privacy notice', 'What we store'],
  ['Credits', 'GeoNames'],
])('opens %s', async (title, expectedText) => {
  await renderApp('/settings');

  await pressButton(title);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
