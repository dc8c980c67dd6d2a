import { useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { advanceTime, renderWithProviders } from '@test/renderApp';

import { Text } from '../base/Text';
import { PaginatedList } from './PaginatedList';

function NameList({ fetchPage }) {
  const query = useInfiniteQuery({
    queryKey: ['names'],
    queryFn: fetchPage,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  return (
    <PaginatedList
      testID="list"
      query={query}
      items={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
      empty={<Text>No names</Text>}
    />
  );
}

/** Renders a list whose requests resolve to `results` in turn. An Error rejects its request. */
async function renderList(results) {
  const fetchPage = jest.fn(() => new Promise(() => {}));
  for (const result of results) {
    if (result instanceof Error) fetchPage.mockRejectedValueOnce(result);
    else fetchPage.mockResolvedValueOnce(result);
  }
  await renderWithProviders(<NameList fetchPage={fetchPage} />);
  return fetchPage;
}

const pressRetry = async () =>
  userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

test('adds a message to the skeleton when the request is slow', async () => {
  await renderList([]);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('Taking longer than usual…')).not.toBeOnTheScreen();

  await advanceTime(3000);

  expect(screen.getByText('Taking longer than usual…')).toBeOnTheScreen();
});

test('shows the empty state for a list without items', async () => {
  await renderList([{ items: [] }]);

  expect(await screen.findByText('No names')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  const { setOffline } = await renderWithProviders(
    <NameList fetchPage={() => new Promise(() => {})} />,
  );

  await setOffline(true);

  expect(screen.getByRole('heading', { name: 'No connection' })).toBeOnTheScreen();
});

test('loads a failed first page on Retry', async () => {
  await renderList([new ApiError('timeout'), { items: ['Ana'] }]);

  await pressRetry();

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

test('keeps the items and offers Retry after a failed refresh', async () => {
  await renderList([{ items: ['Ana'] }, new ApiError('timeout')]);
  await screen.findByText('Ana');

  await act(() => screen.getByTestId('list').props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('requests a failed next page again only on Retry', async () => {
  const fetchPage = await renderList([
    { items: ['Ana'], nextCursor: '1' },
    new ApiError('timeout'),
    { items: ['Ben'] },
  ]);
  fireEvent(await screen.findByText('Ana'), 'endReached');
  await screen.findByRole('button', { name: 'Retry' });
  fireEvent(screen.getByText('Ana'), 'endReached');
  expect(fetchPage).toHaveBeenCalledTimes(2);

  await pressRetry();

  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});
