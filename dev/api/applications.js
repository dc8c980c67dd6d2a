import { createId, findRecord, paginate } from '../fakeRecords';
import { findOpportunity, matchesSearch } from './opportunities';

const LISTED_LINK_COUNT = 3;

const COMPARATORS = {
  newest: (left, right) => right.createdAt.localeCompare(left.createdAt),
  oldest: (left, right) => left.createdAt.localeCompare(right.createdAt),
  name: (left, right) => left.applicant.displayName.localeCompare(right.applicant.displayName),
};

/** `applications` are those that the user received; `ownApplications` are those that they sent. */
export const createRecords = () => ({ applications: [], ownApplications: [] });

function limitLinks(application) {
  const links = application.applicant.links.slice(0, LISTED_LINK_COUNT);
  return { ...application, applicant: { ...application.applicant, links } };
}

export const handlers = {
  // The cursor is an ID. An index would skip rows after a decision changes the filtered list.
  listApplications({ records, params, query: { cursor, limit, q, sort = 'newest', status } }) {
    const applications = records.applications
      .filter(({ opportunityId }) => opportunityId === params.id)
      .sort(COMPARATORS[sort]);
    const matches = applications
      .slice(applications.findIndex(({ id }) => id === cursor) + 1)
      .filter((application) => !status || application.status === status)
      .filter(({ applicant, message }) => matchesSearch([applicant.displayName, message], q));
    const { items, nextCursor } = paginate(matches, { limit });
    return { items: items.map(limitLinks), nextCursor: nextCursor && items.at(-1).id };
  },

  getApplication: ({ records, params }) => findRecord(records.applications, params.id),

  updateApplication({ records, params, body: { viewed, ...changes } }) {
    const application = findRecord(
      [...records.applications, ...records.ownApplications],
      params.id,
    );
    Object.assign(application, changes);
    if (viewed) application.viewedAt ??= new Date().toISOString();
  },

  declineRemainingApplications({ records, params, body }) {
    const applications = records.applications.filter(
      ({ opportunityId, status, createdAt }) =>
        opportunityId === params.id && status === 'submitted' && createdAt <= body.countCursor,
    );
    for (const application of applications) application.status = 'declined';
    return { declinedCount: applications.length };
  },

  listOwnApplications: ({ records, query }) => paginate(records.ownApplications, query),

  createApplication({ records, params, body: { id = createId(), message = '' } }) {
    const { description, createdAt, ...opportunity } = findOpportunity(records, params.id);
    const application = {
      id,
      opportunity,
      message,
      status: 'submitted',
      createdAt: new Date().toISOString(),
    };
    records.ownApplications.unshift(application);
    return application;
  },
};
