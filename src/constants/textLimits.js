/** Maximum lengths from openapi.yaml, as counted by countCharacters. */
export const TEXT_LIMITS = {
  applicationMessage: 500,
  bio: 160,
  displayName: 50,
  groupName: 30,
  linkTitle: 60,
  note: 500,
  opportunityDescription: 2000,
  opportunityTitle: 80,
  placeName: 100,
  proposalBody: 1000,
  proposalTitle: 80,
  searchQuery: 100,
  url: 2048,
};
