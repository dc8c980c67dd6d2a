import { handlers as opportunityHandlers } from './opportunities';

const ERASE_BY = '2027-02-06T12:00:00Z';

export const handlers = {
  getDeletionPreview: ({ records }) => ({
    linkCount: records.links.length,
    placeCount: records.places.length,
    contactCount: records.contacts.length,
    bookmarkCount: records.bookmarks.length,
    openOpportunityCount: records.opportunities.length,
    applicantCount: records.applications.length,
    applicationCount: records.ownApplications.length,
    proposalCount: records.proposals.length,
    eraseBy: ERASE_BY,
  }),

  deleteAccount: () => ({ eraseBy: ERASE_BY }),

  exportAccount: ({ records }) => ({
    exportedAt: new Date().toISOString(),
    user: records.user,
    photo: null,
    linkGroups: records.linkGroups,
    links: records.links,
    places: records.places,
    contacts: records.contacts,
    bookmarks: records.bookmarks,
    proposals: records.proposals,
    opportunities: opportunityHandlers.listOwnOpportunities({ records }).items,
    applications: records.ownApplications,
    reviewNotes: [],
    blocks: records.blocks,
    reports: records.reports,
  }),
};
