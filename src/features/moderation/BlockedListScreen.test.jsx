import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressButton, pressDialogButton } from '@test/userActions';

const BLOCK = { shortId: 'R4TB8WZN', displayName: 'Jonas Lind', createdAt: '2027-01-01T10:00:00Z' };

test('shows the name and the ID of a blocked user', async () => {
  await renderApp('/settings/blocked', { records: { blocks: [BLOCK] } });

  expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
  expect(screen.getByText(/R4TB\s8WZN/)).toBeOnTheScreen();
});

test('labels a block that has no name', async () => {
  await renderApp('/settings/blocked', { records: { blocks: [{ ...BLOCK, displayName: null }] } });

  expect(await screen.findByText('Unknown name')).toBeOnTheScreen();
});

test('removes a block after confirmation', async () => {
  await renderApp('/settings/blocked', { records: { blocks: [BLOCK] } });

  await pressButton('Unblock Jonas Lind');
  await pressDialogButton('Unblock');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
