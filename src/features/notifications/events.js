import { queryKeys } from '@/api/queryKeys';

/** @typedef {import('@/api/schema').components['schemas']['Event']} Event */

const PROPOSAL_EVENT = {
  changedQueryKeys: [queryKeys.proposals, queryKeys.summary],
  getHref: ({ proposalId }) => `/proposals/${proposalId}`,
};

const EVENTS_BY_TYPE = {
  'application.new': {
    changedQueryKeys: [queryKeys.applications, queryKeys.opportunities, queryKeys.summary],
    getHref: ({ opportunityId }) => `/opportunities/${opportunityId}/applicants`,
  },
  'application.updated': {
    changedQueryKeys: [
      queryKeys.applications,
      queryKeys.opportunities,
      queryKeys.ownApplications,
      queryKeys.summary,
    ],
    getHref: () => '/applications',
  },
  'contact.added': {
    // An applicant who adds the poster may now accept the poster's proposals.
    changedQueryKeys: [queryKeys.addedMe, queryKeys.applications, queryKeys.summary],
    getHref: () => '/network?segment=addedMe',
  },
  'insights.weekly': {
    changedQueryKeys: [queryKeys.insights],
    getHref: () => '/workspace?segment=insights',
  },
  'proposal.new': PROPOSAL_EVENT,
  'proposal.updated': PROPOSAL_EVENT,
};

/** Every resource that an event can change. */
export const EVENT_QUERY_KEYS = [
  ...new Set(Object.values(EVENTS_BY_TYPE).flatMap((event) => event.changedQueryKeys)),
];

/**
 * Returns the resources that `event` changed; none for a type that only a newer release knows.
 * @param {Event} event
 */
export function getChangedQueryKeys(event) {
  return EVENTS_BY_TYPE[event.type]?.changedQueryKeys ?? [];
}

/**
 * Returns the route that the notification of `event` opens, if any.
 * @param {Event} event
 */
export function getEventHref(event) {
  return EVENTS_BY_TYPE[event.type]?.getHref(event);
}
