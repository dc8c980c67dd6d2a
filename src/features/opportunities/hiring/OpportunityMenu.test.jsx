import { screen } from '@testing-library/react-native';

import { buildOwnOpportunity } from '@test/fixtures/opportunities';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressDialogButton } from '@test/userActions';

async function openMenu(overrides) {
  const opportunity = buildOwnOpportunity(overrides);
  const app = await renderApp(`/opportunities/${opportunity.id}`, {
    records: { opportunities: [opportunity] },
  });
  await pressButton('More options');
  return app;
}

test('Close is stored after its confirmation', async () => {
  const { api } = await openMenu();

  await pressButton('Close request');
  await pressDialogButton('Close request');

  expect(await screen.findByText(/takes no new applications/)).toBeOnTheScreen();
  expect(api.records.opportunities[0].status).toBe('closed');
});

test('canceling the confirmation leaves the opportunity open', async () => {
  const { api } = await openMenu();

  await pressButton('Close request');
  await pressDialogButton('Cancel');

  expect(api.getRequests('updateOpportunity')).toEqual([]);
});

test('Reopen opens a closed opportunity', async () => {
  const { api } = await openMenu({ status: 'closed' });

  await pressButton('Reopen request');

  expect(await screen.findByText('Request reopened')).toBeOnTheScreen();
  expect(api.records.opportunities[0].status).toBe('open');
});

test('Edit changes the opportunity and returns to it', async () => {
  const { api } = await openMenu();

  await pressButton('Edit request');
  await fillField('Title', 'Editor and colorist');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Editor and colorist' })).toBeOnTheScreen();
  expect(api.records.opportunities).toHaveLength(1);
});

test('Duplicate posts an open copy and leaves the original unchanged', async () => {
  const { api } = await openMenu({ status: 'closed' });

  await pressButton('Duplicate request');
  await pressButton('Post');

  expect(api.records.opportunities).toMatchObject([
    { title: 'Editor for a travel series', description: 'Six episodes, remote.', status: 'open' },
    { title: 'Editor for a travel series', status: 'closed' },
  ]);
});
