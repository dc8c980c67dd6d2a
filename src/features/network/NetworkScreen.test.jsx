import { screen, userEvent } from '@testing-library/react-native';

import { buildFeedItem, buildNetworkUser } from '@test/fixtures/network';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const jonas = buildNetworkUser();
const priya = buildNetworkUser({ shortId: 'P8SH4KM2', displayName: 'Priya Shah' });

it.each([
  ['feed', 'Nothing shared yet', 'Scan a code'],
  ['contacts', 'Add your first contact', 'Scan a code'],
  ['addedMe', 'No one has added you yet', 'Share your code'],
  ['viewedMe', 'No recent visitors', 'Share your code'],
])('offers the action that fills the empty %s segment', async (segment, title, action) => {
  await renderApp(`/network?segment=${segment}`);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeEnabled();
});

it('shows Feed for an unknown segment', async () => {
  await renderApp('/network?segment=unknown');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

describe('Feed', () => {
  it('shows a link with its owner and age', async () => {
    await renderApp('/network', { records: { feed: [buildFeedItem()] } });

    expect(await screen.findByRole('link', { name: /Editing reel/ })).toBeOnTheScreen();
    expect(screen.getByText('Video editor · 2 hours ago')).toBeOnTheScreen();
  });

  it("opens the owner's profile", async () => {
    await renderApp('/network', { records: { feed: [buildFeedItem()] } });

    await pressButton(/Jonas Lind/);

    expect(screen).toHavePathname('/p/R4TW8NB3');
  });

  it('loads on Retry after a failure', async () => {
    const { api } = await renderApp('/network', {
      records: { feed: [buildFeedItem()] },
      errors: { listFeed: 'internal_error' },
    });
    api.clearError('listFeed');

    await pressButton('Retry');

    expect(await screen.findByText('Editing reel')).toBeOnTheScreen();
  });
});

describe('Contacts', () => {
  async function filterContacts(text) {
    await renderApp('/network?segment=contacts', { records: { contacts: [jonas, priya] } });
    await userEvent.type(screen.getByRole('searchbox', { name: 'Filter contacts' }), text);
    await advanceTime(300);
  }

  it('lists only the contacts that match the filter', async () => {
    await filterContacts(' shah ');

    expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
    expect(screen.queryByText('Jonas Lind')).toBeNull();
  });

  it('clears a filter that has no match', async () => {
    await filterContacts('zz');

    await pressButton('Clear filter');

    expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
  });
});

describe('Added me', () => {
  const records = { addedMe: [jonas], summary: { unseenAddedMeCount: 1 } };
  const findAddBackButton = () => screen.findByRole('button', { name: 'Add back: Jonas Lind' });

  it('shows a badge until the list has been seen', async () => {
    const { api } = await renderApp('/network', { records });

    await pressControl('tab', 'Added me, 1 new');
    await advanceTime(100);

    expect(screen.queryByRole('tab', { name: 'Added me, 1 new' })).toBeNull();
    expect(api.getRequests('markAddedMeSeen')).toHaveLength(1);
  });

  it('keeps the badge when the list fails to load', async () => {
    await renderApp('/network?segment=addedMe', {
      records,
      errors: { listAddedMe: 'internal_error' },
    });

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByRole('tab', { name: 'Added me, 1 new' })).toBeOnTheScreen();
  });

  it('replaces Add back with the contact mark', async () => {
    await renderApp('/network?segment=addedMe', { records });

    await userEvent.press(await findAddBackButton());

    expect(await screen.findByLabelText('Contact')).toBeOnTheScreen();
  });

  it('shows a user who was added back in the cached Contacts', async () => {
    await renderApp('/network?segment=contacts', { records });
    await pressControl('tab', /Added me/);
    await userEvent.press(await findAddBackButton());

    await pressControl('tab', 'Contacts');

    expect(await screen.findByText('Jonas Lind')).toBeOnTheScreen();
  });

  it('reports a failed Add back and keeps the button', async () => {
    await renderApp('/network?segment=addedMe', {
      records,
      errors: { addContact: 'network_error' },
    });

    await userEvent.press(await findAddBackButton());

    expect(await screen.findByText(/Couldn't reach Octavo/)).toBeOnTheScreen();
    expect(await findAddBackButton()).toBeEnabled();
  });

  it('disables Add back while offline', async () => {
    const { setOffline } = await renderApp('/network?segment=addedMe', { records });

    await setOffline(true);

    expect(await findAddBackButton()).toBeDisabled();
  });

  it('shows a new user on contact.added', async () => {
    const { api, emitEvent } = await renderApp('/network?segment=addedMe', { records });
    api.records.addedMe.unshift(priya);

    await emitEvent({ type: 'contact.added' });

    expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
  });
});

describe('Viewed me', () => {
  it('lists viewers without reading their profiles', async () => {
    const { api } = await renderApp('/network?segment=viewedMe', {
      records: { viewedMe: [priya] },
    });

    expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
    expect(api.getRequests('getProfile')).toEqual([]);
  });
});
