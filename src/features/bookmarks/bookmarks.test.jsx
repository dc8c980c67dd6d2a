import { screen, userEvent } from '@testing-library/react-native';

import { buildBookmark } from '@test/fixtures/bookmarks';
import { buildPublicLink } from '@test/fixtures/links';
import { buildFeedItem, buildNetworkUser } from '@test/fixtures/network';
import { buildProfile } from '@test/fixtures/profile';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const findBookmarkButton = () => screen.findByRole('button', { name: 'Bookmark Editing reel' });

describe('BookmarkButton', () => {
  const records = { feed: [buildFeedItem()] };

  it('is selected before the server responds', async () => {
    await renderApp('/network', { records, paused: ['createBookmark'] });

    await userEvent.press(await findBookmarkButton());

    expect(await findBookmarkButton()).toBeSelected();
  });

  it('reverts and explains when the server refuses', async () => {
    await renderApp('/network', { records, errors: { createBookmark: 'link_unavailable' } });

    await userEvent.press(await findBookmarkButton());

    expect(await screen.findByText('This link is no longer available.')).toBeOnTheScreen();
    expect(await findBookmarkButton()).not.toBeSelected();
  });

  it('leaves no bookmark after a second press during the first request', async () => {
    const { api, resumeRequests } = await renderApp('/network', {
      records,
      paused: ['createBookmark'],
    });
    await userEvent.press(await findBookmarkButton());
    await userEvent.press(await findBookmarkButton());

    await resumeRequests();
    await advanceTime(100);

    expect(api.records.bookmarks).toEqual([]);
    expect(await findBookmarkButton()).not.toBeSelected();
  });

  it('does not read the profile again, which would record a view', async () => {
    const { api } = await renderApp('/p/R4TW8NB3', {
      records: { profiles: [buildProfile({ links: [buildPublicLink()] })] },
    });

    await userEvent.press(await findBookmarkButton());
    await advanceTime(100);

    expect(await findBookmarkButton()).toBeSelected();
    expect(api.getRequests('getProfile')).toHaveLength(1);
  });

  it("does not keep a new contact's links out of the cached Feed", async () => {
    const link = buildPublicLink();
    const { api } = await renderApp('/network', {
      records: { viewedMe: [buildNetworkUser()], profiles: [buildProfile({ links: [link] })] },
    });
    await pressControl('tab', 'Viewed me');
    await pressButton('Jonas Lind');
    await pressButton('Add contact');
    api.records.feed.push(buildFeedItem({ link }));

    await pressButton('Bookmark Editing reel');
    await pressButton('Back');
    await pressControl('tab', 'Feed');

    expect(screen.getByRole('link', { name: /Editing reel/ })).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    const { setOffline } = await renderApp('/network', { records });

    await setOffline(true);

    expect(await findBookmarkButton()).toBeDisabled();
  });
});

describe('BookmarksScreen', () => {
  const bookmark = buildBookmark();
  const records = { bookmarks: [bookmark], feed: [buildFeedItem({ link: bookmark.link })] };

  it("opens the profile of a link's owner", async () => {
    await renderApp('/bookmarks', { records });

    await pressButton('Open the profile of Jonas Lind');

    expect(screen).toHavePathname('/p/R4TW8NB3');
  });

  it('removes a bookmark', async () => {
    await renderApp('/bookmarks', { records });

    await userEvent.press(await findBookmarkButton());

    expect(await screen.findByRole('heading', { name: 'No bookmarks yet' })).toBeOnTheScreen();
  });

  it('restores a removed bookmark on Undo', async () => {
    await renderApp('/bookmarks', { records });
    await userEvent.press(await findBookmarkButton());

    await pressButton('Undo');

    expect(await findBookmarkButton()).toBeSelected();
  });

  it('keeps a bookmark whose removal failed', async () => {
    await renderApp('/bookmarks', { records, errors: { deleteBookmark: 'network_error' } });

    await userEvent.press(await findBookmarkButton());

    expect(await screen.findByText(/Couldn't reach Octavo/)).toBeOnTheScreen();
    expect(await findBookmarkButton()).toBeSelected();
  });

  describe('with an unavailable link', () => {
    const options = { records: { bookmarks: [buildBookmark({ link: null, owner: null })] } };

    it('shows "No longer available" and nothing to open', async () => {
      await renderApp('/bookmarks', options);

      expect(await screen.findByText('No longer available')).toBeOnTheScreen();
      expect(screen.queryByRole('link')).toBeNull();
    });

    it('removes the bookmark', async () => {
      const { api } = await renderApp('/bookmarks', options);

      await pressButton('Remove bookmark');

      expect(api.records.bookmarks).toEqual([]);
    });
  });

  it('leads to Feed when it is empty', async () => {
    await renderApp('/bookmarks');

    await pressButton('Browse your feed');

    expect(screen).toHavePathname('/network');
  });
});
