import { screen, userEvent } from '@testing-library/react-native';

import { buildNetworkUser } from '@test/fixtures/network';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function searchName(text) {
  const app = await renderApp('/search', {
    records: { discoverableUsers: [buildNetworkUser({ occurredAt: null })] },
  });
  await userEvent.paste(screen.getByRole('searchbox', { name: 'Search by name' }), text);
  await advanceTime(300);
  await advanceTime(10);
  return app;
}

it('adds a result with the source "search"', async () => {
  const { api } = await searchName('jo');

  await pressButton('Add: Jonas Lind');

  expect(api.getRequests('addContact')).toMatchObject([{ body: { source: 'search' } }]);
});

it.each(['j', ' j ', '😀', 'e\u0301'])(
  'sends no request for the one character %j',
  async (text) => {
    const { api } = await searchName(text);

    expect(api.getRequests('searchUsers')).toEqual([]);
  },
);

it('limits the query to 100 characters', async () => {
  const { api } = await searchName('j'.repeat(150));

  expect(api.getRequests('searchUsers')).toMatchObject([{ query: { q: 'j'.repeat(100) } }]);
});

it('offers Add by ID when nobody matches', async () => {
  await searchName('zz');

  await pressButton('Add by ID');

  expect(screen.getByLabelText('Octavo ID')).toBeOnTheScreen();
});
