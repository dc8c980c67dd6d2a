import { createApiClient } from '@/api/createApiClient';
import {
  buildApplication,
  buildOwnApplication,
  REVIEWED_OPPORTUNITY,
} from '@test/fixtures/applications';
import { buildBookmark } from '@test/fixtures/bookmarks';
import { buildLink, buildLinkGroup } from '@test/fixtures/links';
import { buildFeedItem, buildNetworkUser } from '@test/fixtures/network';
import { buildOpportunity } from '@test/fixtures/opportunities';
import { buildPlace, buildPlaceSearchResult } from '@test/fixtures/places';
import { buildProfile } from '@test/fixtures/profile';
import { buildProposal } from '@test/fixtures/proposals';

import { createFakeApi, handlers } from './api.fake';
import { findSchemaViolation, operations } from './contract';

// The app reaches these two without its HTTP client.
const NON_JSON_OPERATION_IDS = ['getPhoto', 'openEventSocket'];
const jsonOperations = operations.filter(
  ({ operationId }) => !NON_JSON_OPERATION_IDS.includes(operationId),
);

// Every kind of record has one with this ID, so that one set of path parameters fits every route.
const { id } = REVIEWED_OPPORTUNITY;
const { shortId } = buildProfile();
const feedItem = buildFeedItem();
const placeSearchResult = buildPlaceSearchResult();
const linkCreate = { platform: 'instagram', handle: 'sample.maker', isPublic: true };

const RECORDS = {
  addedMe: [buildNetworkUser()],
  applications: [buildApplication('Jonas Lind', { id })],
  blocks: [{ shortId, displayName: 'Jonas Lind', createdAt: '2026-01-05T09:00:00Z' }],
  bookmarks: [buildBookmark({ id })],
  contacts: [buildNetworkUser()],
  discoverableUsers: [buildNetworkUser()],
  feed: [feedItem],
  linkGroups: [buildLinkGroup({ id })],
  links: [buildLink({ id })],
  opportunities: [REVIEWED_OPPORTUNITY, buildOpportunity()],
  ownApplications: [buildOwnApplication()],
  places: [buildPlace({ id })],
  placeSearchResults: [placeSearchResult],
  profiles: [buildProfile()],
  proposals: [buildProposal({ id })],
  viewedMe: [buildNetworkUser()],
};

const REQUEST_BODIES = {
  addContact: { source: 'scan' },
  createApplication: { message: 'Available in May.' },
  createBookmark: { linkId: feedItem.link.id },
  createLink: linkCreate,
  createLinkGroup: { name: 'Work' },
  createLinks: { links: [linkCreate] },
  createOpportunity: {
    kind: 'crew',
    title: 'Editor',
    description: 'A short film.',
    category: 'video_editor',
  },
  createPlace: { providerPlaceId: placeSearchResult.providerPlaceId },
  createProposal: { recipientShortId: shortId, title: 'Spring shoot', body: 'Two days.' },
  createReport: { targetShortId: shortId, reason: 'spam' },
  declineRemainingApplications: { countCursor: '2026-01-05T09:00:00Z' },
  deleteAccount: { shortId: 'K7M2QX9D' },
  deleteLinks: { ids: [id] },
  registerDeviceToken: { token: 'push-1' },
  renameLinkGroup: { name: 'Social' },
  renamePlace: { name: 'Studio' },
  reorderLinks: { groupIds: [id], links: [{ id, groupId: id }] },
  signInWithGoogle: { idToken: 'dev:maya' },
  submitReceipt: { receipt: 'dev:1' },
  updateApplication: { status: 'shortlisted' },
  updateLink: { pinned: true },
  updateLinks: { ids: [id], isPublic: false },
  updateOpportunity: { status: 'closed' },
  updateProfile: { displayName: 'Maya', category: 'writer' },
  updateProposal: { status: 'accepted' },
  updateSettings: { notificationPrefs: { weekly: true } },
};

function createClient(fakeApi, token) {
  return createApiClient({
    baseUrl: 'https://api.example.com',
    fetch: fakeApi.fetch,
    getToken: () => token,
  });
}

test('has a handler for each operation of openapi.yaml, and no other', () => {
  expect(Object.keys(handlers).sort()).toEqual(
    jsonOperations.map(({ operationId }) => operationId).sort(),
  );
});

test.each(jsonOperations)(
  '$operationId responds as openapi.yaml specifies',
  async ({ operationId, method, pathTemplate, responseSchema }) => {
    const client = createClient(createFakeApi(structuredClone(RECORDS)), 'token');

    const body = await client[method](pathTemplate, {
      params: { path: { id, shortId } },
      body: REQUEST_BODIES[operationId],
    });

    if (responseSchema) expect(findSchemaViolation(responseSchema, body)).toBeNull();
    else expect(body).toBeUndefined();
  },
);

test('refuses a request without a token', async () => {
  await expect(createClient(createFakeApi()).GET('/me')).rejects.toMatchObject({ status: 401 });
});

test('refuses an operation with the code that the test set, and changes nothing', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setError('createLink', 'link_limit_reached');

  const response = createClient(fakeApi, 'token').POST('/links', { body: linkCreate });

  await expect(response).rejects.toMatchObject({ code: 'link_limit_reached' });
  expect(fakeApi.records.links).toEqual([]);
});

test('logs an error for a response with a field that openapi.yaml lacks', async () => {
  console.error.mockImplementation(() => {});
  const fakeApi = createFakeApi({ links: [buildLink({ ownerId: id })] });

  await expect(createClient(fakeApi, 'token').GET('/links')).rejects.toMatchObject({ status: 500 });

  expect(console.error.mock.lastCall[0].message).toContain('ownerId');
});
