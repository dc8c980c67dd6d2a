import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

const summary = {
  placeCount: 0,
  bookmarkCount: 0,
  blockCount: 0,
  unseenAddedMeCount: 2,
  pendingProposalCount: 1,
  newApplicationCount: 4,
};

test('opens the pressed tab and marks it selected', async () => {
  await renderApp('/');

  await userEvent.press(screen.getByRole('tab', { name: 'Network' }));

  expect(await screen.findByRole('heading', { name: 'Network' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Network' })).toBeSelected();
});

test('counts new people on Network, and proposals plus applications on Workspace', async () => {
  await renderApp('/', { records: { summary } });

  expect(await screen.findByRole('tab', { name: 'Network, 2 new' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Workspace, 5 new' })).toBeOnTheScreen();
});

test('shows and announces a count above 99 as 99+', async () => {
  await renderApp('/', { records: { summary: { ...summary, unseenAddedMeCount: 100 } } });

  expect(await screen.findByRole('tab', { name: 'Network, 99+ new' })).toHaveTextContent(/99\+/);
});
