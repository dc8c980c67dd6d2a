import { paginate } from '../fakeRecords';

export const createRecords = () => ({
  addedMe: [],
  contacts: [],
  discoverableUsers: [],
  feed: [],
  viewedMe: [],
});

function filterByName(users, searchText = '') {
  return users.filter((user) => user.displayName.toLowerCase().includes(searchText.toLowerCase()));
}

/** Sets `isContact` on every record of the user, and returns one of them. */
function setIsContact(records, shortId, isContact) {
  const { addedMe, discoverableUsers, profiles, viewedMe } = records;
  const users = [...addedMe, ...discoverableUsers, ...profiles, ...viewedMe].filter(
    (user) => user.shortId === shortId,
  );
  users.forEach((user) => Object.assign(user, { isContact }));
  records.contacts = records.contacts.filter((user) => user.shortId !== shortId);
  return users[0];
}

export const handlers = {
  searchUsers: ({ records, query }) =>
    paginate(filterByName(records.discoverableUsers, query.q), query),
  listContacts: ({ records, query }) => paginate(filterByName(records.contacts, query.q), query),
  listFeed: ({ records, query }) => paginate(records.feed, query),
  listAddedMe: ({ records, query }) => paginate(records.addedMe, query),
  listViewedMe: ({ records, query }) => paginate(records.viewedMe, query),

  addContact({ records, params }) {
    const user = setIsContact(records, params.shortId, true);
    if (!user) return;
    const { shortId, displayName, category, photoUrl, isContact } = user;
    const occurredAt = new Date().toISOString();
    records.contacts.unshift({ shortId, displayName, category, photoUrl, isContact, occurredAt });
  },
  removeContact({ records, params }) {
    setIsContact(records, params.shortId, false);
  },
  markAddedMeSeen({ records }) {
    records.summary.unseenAddedMeCount = 0;
  },
};
