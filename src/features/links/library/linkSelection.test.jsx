import { getRow, getRowTitles, renderLibrary } from '@test/linkLibrary';
import { fillField, pressButton, pressControl, pressDialogButton } from '@test/userActions';
import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

async function selectTwoLinks() {
  await userEvent.longPress(getRow('Portfolio'));
  await pressControl('checkbox', /^Showreel,/);
}

test('a long press starts a selection', async () => {
  await renderLibrary();
  await selectTwoLinks();
  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
});

test('changes the visibility of the selected links in one request', async () => {
  const { api } = await renderLibrary();
  const [showreel, , portfolio] = api.records.links;
  await selectTwoLinks();

  await pressButton('Make private');

  expect(api.getRequests('updateLinks').map(({ body }) => body)).toEqual([
    { ids: [showreel.id, portfolio.id], isPublic: false },
  ]);
});

test('moves the selected links into a new group in their library order', async () => {
  await renderLibrary();
  await selectTwoLinks();

  await pressButton('Move');
  await pressButton('New group');
  await fillField('Group name', 'Best');
  await pressButton('Create group');

  expect(getRowTitles().slice(4, 7)).toEqual(['Best', 'Showreel', 'Portfolio']);
});

test('deletes the links of a selected group after confirming their number', async () => {
  const { api } = await renderLibrary();
  await pressButton('Select');
  await pressControl('checkbox', 'Select all in Social');

  await pressButton('Delete');
  expect(screen.getByText('Delete 2 links?')).toBeOnTheScreen();
  await pressDialogButton('Delete');

  expect(api.records.links.map(({ title }) => title)).toEqual(['Portfolio', 'Rates', 'Café shop']);
});

test('Select all takes only the search results', async () => {
  await renderLibrary();
  await pressButton('Search');
  await userEvent.paste(screen.getByRole('searchbox'), 'example.com');

  await pressButton('Select');
  await pressButton('Select all');

  expect(screen.getByRole('heading', { name: '3 selected' })).toBeOnTheScreen();
});

test("Android's back button ends the selection instead of leaving", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderLibrary();
  await selectTwoLinks();
  const [, handleBack] = addListener.mock.lastCall;

  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.getByRole('heading', { name: 'Link library' })).toBeOnTheScreen();
});
