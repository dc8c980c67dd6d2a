import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

import { createFakePush } from '../../../dev/push.fake';

const PATH = '/settings/notifications';
const ONLY_PROPOSALS = { connections: false, proposals: true, applications: false, weekly: false };

test('turns on only the pressed toggle when permission is granted', async () => {
  const { api } = await renderApp(PATH);

  await pressControl('switch', 'Proposals');

  await waitFor(() => expect(api.records.user.notificationPrefs).toEqual(ONLY_PROPOSALS));
});

test('leaves the toggle off when permission is denied', async () => {
  await renderApp(PATH, { services: { push: createFakePush({ isPermissionGranted: false }) } });

  await pressControl('switch', 'Proposals');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Proposals' })).not.toBeChecked();
});

test('turns a toggle off without permission', async () => {
  const { api } = await renderApp(PATH, {
    user: { notificationPrefs: ONLY_PROPOSALS },
    services: { push: createFakePush({ isPermissionGranted: false }) },
  });

  await pressControl('switch', 'Proposals');

  await waitFor(() => expect(api.records.user.notificationPrefs.proposals).toBe(false));
});
