import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { buildPlace, buildPlaces } from '@test/fixtures/places';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl, pressDialogButton } from '@test/userActions';

const records = { places: [buildPlace()] };

async function renameLisbon(name) {
  await pressButton('Options for Lisbon');
  await pressButton('Rename');
  await fillField('Name', name);
  await pressButton('Save');
}

it("opens a place in the platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp('/places', { records });

  await pressControl('link', /Lisbon/);

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=38.71667,-9.13333&q=Lisbon',
      android: 'geo:38.71667,-9.13333?q=38.71667,-9.13333(Lisbon)',
    }),
  );
});

it('reports that no maps app is installed', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity found'));
  await renderApp('/places', { records });

  await pressControl('link', /Lisbon/);

  expect(await screen.findByText('No maps app could open this place.')).toBeOnTheScreen();
});

it('renames a place', async () => {
  const { api } = await renderApp('/places', { records });

  await renameLisbon(' Spring shoot ');

  expect(await screen.findByRole('link', { name: /Spring shoot/ })).toBeOnTheScreen();
  expect(api.records.places[0].name).toBe('Spring shoot');
});

it('refuses a blank name', async () => {
  const { api } = await renderApp('/places', { records });

  await renameLisbon('  ');

  expect(await screen.findByText('Give this place a name.')).toBeOnTheScreen();
  expect(api.getRequests('renamePlace')).toEqual([]);
});

it('keeps the typed name when the rename fails', async () => {
  await renderApp('/places', { records, errors: { renamePlace: 'network_error' } });

  await renameLisbon('Spring shoot');

  expect(await screen.findByText(/Couldn't reach Octavo/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring shoot');
});

it('deletes a place after confirmation', async () => {
  await renderApp('/places', { records });
  await pressButton('Options for Lisbon');
  await pressButton('Delete');

  await pressDialogButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Save your first place' })).toBeOnTheScreen();
});

it('is read-only after a cold offline start', async () => {
  const { restartApp } = await renderApp('/places', { records });

  await restartApp('/places', { isOffline: true });

  expect(screen.getByRole('link', { name: /Lisbon/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Options for Lisbon' })).toBeDisabled();
});

it('shows the usage of the free plan', async () => {
  await renderApp('/places', { records: { places: buildPlaces(3) } });

  expect(await screen.findByText('3 of 5 places')).toBeOnTheScreen();
});

it.each([
  ['free', 4, '/places/add'],
  ['free', 5, '/paywall'],
  ['pro', 5, '/places/add'],
])('on the %s plan with %i places, Add opens %s', async (plan, placeCount, expectedPathname) => {
  await renderApp('/places', { user: { plan }, records: { places: buildPlaces(placeCount) } });

  await pressButton('Add');

  expect(screen).toHavePathname(expectedPathname);
});
