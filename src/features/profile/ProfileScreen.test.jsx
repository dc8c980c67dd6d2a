import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { buildPublicLink } from '@test/fixtures/links';
import { buildProfile } from '@test/fixtures/profile';
import { advanceTime, renderApp } from '@test/renderApp';

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

async function renderProfile(overrides, href = '/p/R4TW8NB3') {
  const app = await renderApp(href, { records: { profiles: [buildProfile(overrides)] } });
  await screen.findByRole('heading', { name: 'Jonas Lind' });
  return app;
}

async function blockProfile() {
  await pressButton('More actions');
  await pressButton('Block');
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await userEvent.press(dialog.getByRole('button', { name: 'Block' }));
}

test('loads the profile with one request', async () => {
  const { api } = await renderProfile();

  expect(api.getRequests('getProfile')).toHaveLength(1);
});

test('accepts a lower-case ID in a deep link', async () => {
  await renderProfile({}, '/p/r4tw8nb3');

  expect(screen.getByText('R4TW 8NB3')).toBeOnTheScreen();
});

test('divides the links into pinned, group and ungrouped sections', async () => {
  await renderProfile({
    links: [
      buildPublicLink({ pinned: true, groupName: 'Work' }),
      buildPublicLink({ pinned: true }),
      buildPublicLink({ groupName: 'Social' }),
      buildPublicLink({ groupName: 'Social' }),
      buildPublicLink(),
    ],
  });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Jonas Lind', 'Pinned', 'Social', 'More links']);
});

test('Add contact stores how the profile was found', async () => {
  const { api } = await renderProfile({}, '/p/R4TW8NB3?source=scan');

  await pressButton('Add contact');

  expect(await screen.findByRole('button', { name: 'Remove contact' })).toBeOnTheScreen();
  expect(api.getRequests('addContact').map(({ body }) => body)).toEqual([{ source: 'scan' }]);
});

test('Remove contact offers Add contact again', async () => {
  await renderProfile({ isContact: true });

  await pressButton('Remove contact');

  expect(await screen.findByRole('button', { name: 'Add contact' })).toBeOnTheScreen();
});

test('Send proposal opens the form for this person', async () => {
  await renderProfile();

  await pressButton('Send proposal');

  expect(screen).toHavePathname('/proposals/new');
  expect(screen).toHaveSearchParams({ shortId: 'R4TW8NB3', displayName: 'Jonas Lind' });
});

test('shows the refusal instead of Send proposal when the policy disallows it', async () => {
  await renderProfile({ canSendProposal: false });

  expect(screen.getByText("This creator isn't accepting proposals from you")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send proposal' })).not.toBeOnTheScreen();
});

test('blocks an unavailable profile by its ID', async () => {
  const { api } = await renderApp('/p/R4TW8NB3');

  await blockProfile();

  await waitFor(() => expect(api.getRequests('blockUser')).toHaveLength(1));
  expect(api.getRequests('blockUser')[0].params).toEqual({ shortId: 'R4TW8NB3' });
});

test('leaves the profile after Block', async () => {
  await renderProfile();

  await blockProfile();

  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('previews the own profile without actions', async () => {
  await renderProfile({ isOwn: true, links: [buildPublicLink()] });

  expect(screen.getByText('This is your profile as others see it.')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /contact|proposal|More|Bookmark/ })).toEqual([]);
});

test.each(['profile_unavailable', 'invalid_short_id'])(
  'shows "Profile unavailable" for %s',
  async (errorCode) => {
    await renderApp('/p/R4TW8NB3', { errors: { getProfile: errorCode } });

    expect(await screen.findByRole('heading', { name: 'Profile unavailable' })).toBeOnTheScreen();
  },
);

test('hides a loaded profile that has become unavailable', async () => {
  const { api, setOffline } = await renderProfile();
  api.setError('getProfile', 'profile_unavailable');

  await setOffline(true);
  await advanceTime(60_000);
  await setOffline(false);

  expect(await screen.findByRole('heading', { name: 'Profile unavailable' })).toBeOnTheScreen();
  expect(screen.queryByText('Jonas Lind')).not.toBeOnTheScreen();
});
