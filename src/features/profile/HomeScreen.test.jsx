import { screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildLink } from '@test/fixtures/links';
import { renderApp } from '@test/renderApp';

jest.mock('expo-clipboard');

const links = [
  buildLink({ title: 'Portfolio', position: 0 }),
  buildLink({ title: 'Bookings', position: 1, isPublic: false }),
  buildLink({ title: 'Showreel', position: 2, pinned: true }),
];

test('shows the name, category, ID and bio', async () => {
  await renderApp('/');

  expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  expect(screen.getByText('Filmmaker')).toBeOnTheScreen();
  expect(screen.getByText('K7M2 QX9D')).toBeOnTheScreen();
  expect(screen.getByText('Short documentaries and brand stories.')).toBeOnTheScreen();
});

test('copies the ID without its space', async () => {
  await renderApp('/');

  await userEvent.press(screen.getByRole('button', { name: 'Copy ID K 7 M 2 Q X 9 D' }));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M2QX9D');
});

test('lists only public links, pinned first', async () => {
  await renderApp('/', { records: { links } });

  const rows = await screen.findAllByRole('link');

  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Showreel/);
  expect(rows[1]).toHaveTextContent(/Portfolio/);
});

test.each([
  ['free', /3 of 10/],
  ['pro', /3 saved/],
])('counts the links of a %s account as %s', async (plan, expectedText) => {
  await renderApp('/', { user: { plan }, records: { links } });
  await screen.findByText('Showreel');

  expect(screen.getByRole('button', { name: /Link library/ })).toHaveTextContent(expectedText);
});

test('leads from an empty library to the link editor', async () => {
  await renderApp('/');

  await userEvent.press(await screen.findByRole('button', { name: 'Add link' }));

  expect(screen).toHavePathname('/links/edit');
});

test('explains an empty list when every link is private', async () => {
  await renderApp('/', { records: { links: [buildLink({ isPublic: false })] } });

  expect(await screen.findByText(/^All your links are private/)).toBeOnTheScreen();
});

test('keeps Share available when the links fail to load', async () => {
  await renderApp('/', { errors: { getLinkLibrary: 'internal_error' } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('is read-only with cached links after a cold offline start', async () => {
  const { restartApp } = await renderApp('/', { records: { links } });

  await restartApp('/', { isOffline: true });

  expect(await screen.findByText('Showreel')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit profile' })).toBeDisabled();
});
