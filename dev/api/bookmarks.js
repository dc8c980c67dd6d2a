import { ApiError } from '@/api/ApiError';

import { createId, paginate } from '../fakeRecords';

export const createRecords = () => ({ bookmarks: [] });

function findLinkWithOwner({ feed, profiles }, linkId) {
  const profileLinks = profiles.flatMap(({ shortId, displayName, category, photoUrl, links }) =>
    links.map((link) => ({ link, owner: { shortId, displayName, category, photoUrl } })),
  );
  const item = [...feed, ...profileLinks].find(({ link }) => link.id === linkId);
  if (!item) throw new ApiError('link_unavailable');
  return item;
}

export const handlers = {
  listBookmarks: ({ records, query }) => paginate(records.bookmarks, query),

  createBookmark({ records, body: { id = createId(), linkId } }) {
    const { link, owner } = findLinkWithOwner(records, linkId);
    link.bookmarkId = id;
    const bookmark = { id, link, owner, createdAt: new Date().toISOString() };
    records.bookmarks.unshift(bookmark);
    return bookmark;
  },
  deleteBookmark({ records, params }) {
    const link = records.bookmarks.find(({ id }) => id === params.id)?.link;
    if (link) link.bookmarkId = null;
    records.bookmarks = records.bookmarks.filter(({ id }) => id !== params.id);
  },
};
