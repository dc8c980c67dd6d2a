import { screen, userEvent } from '@testing-library/react-native';

import { buildPlace, buildPlaceSearchResult } from '@test/fixtures/places';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

async function searchLisbon({ records, ...options } = {}) {
  const app = await renderApp('/places/add', {
    records: { placeSearchResults: [buildPlaceSearchResult()], ...records },
    ...options,
  });
  await userEvent.type(screen.getByRole('searchbox'), 'lisb');
  return app;
}

it('sends one request for the typed text', async () => {
  const { api } = await searchLisbon();

  await screen.findByText('Lisbon');

  expect(api.getRequests('searchPlaces')).toMatchObject([{ query: { q: 'lisb' } }]);
});

it('saves the selected result and shows it in Places', async () => {
  await searchLisbon();

  await pressButton(/Lisbon/);

  expect(await screen.findByRole('link', { name: /Lisbon/ })).toBeOnTheScreen();
  expect(screen).toHavePathname('/places');
});

it('marks a result that is already saved', async () => {
  await searchLisbon({ records: { places: [buildPlace({ name: 'Home' })] } });

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Lisbon/ })).toBeNull();
});

it('says that nothing matches', async () => {
  await searchLisbon({ records: { placeSearchResults: [] } });

  expect(await screen.findByRole('heading', { name: 'No places found' })).toBeOnTheScreen();
});

it('saves the result that hit the limit once Pro is bought', async () => {
  const { api } = await searchLisbon({ errors: { createPlace: 'place_limit_reached' } });
  await pressButton(/Lisbon/);
  await pressButton('Subscribe');
  api.clearError('createPlace');

  await pressButton('Continue');

  expect(await screen.findByRole('link', { name: /Lisbon/ })).toBeOnTheScreen();
});

it('does not open the Paywall for another error', async () => {
  await searchLisbon({ errors: { createPlace: 'forbidden' } });

  await pressButton(/Lisbon/);

  expect(await screen.findByText("Your account isn't allowed to do that.")).toBeOnTheScreen();
  expect(screen).toHavePathname('/places/add');
});
