/** One root per resource. A query appends its parameters: `[...queryKeys.profiles, shortId]`. */
export const queryKeys = {
  addedMe: ['addedMe'],
  applications: ['applications'],
  billingOffer: ['billingOffer'],
  blocks: ['blocks'],
  bookmarks: ['bookmarks'],
  contacts: ['contacts'],
  currentUser: ['currentUser'],
  deletionPreview: ['deletionPreview'],
  feed: ['feed'],
  insights: ['insights'],
  links: ['links'],
  opportunities: ['opportunities'],
  ownApplications: ['ownApplications'],
  places: ['places'],
  placeSearch: ['placeSearch'],
  profiles: ['profiles'],
  proposals: ['proposals'],
  summary: ['summary'],
  userSearch: ['userSearch'],
  viewedMe: ['viewedMe'],
};

/** The resources that show or count other users, all of which a block changes. */
export const OTHER_USER_QUERY_KEYS = [
  queryKeys.addedMe,
  queryKeys.applications,
  queryKeys.blocks,
  queryKeys.bookmarks,
  queryKeys.contacts,
  queryKeys.feed,
  queryKeys.insights,
  queryKeys.opportunities,
  queryKeys.ownApplications,
  queryKeys.profiles,
  queryKeys.proposals,
  queryKeys.summary,
  queryKeys.userSearch,
  queryKeys.viewedMe,
];

/**
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {unknown[][]} queryKeyList
 */
export function invalidateQueries(queryClient, queryKeyList) {
  return Promise.all(queryKeyList.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
