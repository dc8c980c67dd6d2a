import { buildUser } from '../../test/fixtures/user';
import { createId } from '../fakeRecords';

const SESSION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

export const createRecords = () => ({
  user: buildUser(),
  deviceToken: null,
  summary: createSummary(),
});

function createSummary(counts) {
  return {
    placeCount: 0,
    bookmarkCount: 0,
    blockCount: 0,
    unseenAddedMeCount: 0,
    pendingProposalCount: 0,
    newApplicationCount: 0,
    ...counts,
  };
}

function createSession({ records }) {
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS).toISOString();
  return { token: createId(), expiresAt, user: records.user };
}

function deleteDeviceToken({ records }) {
  records.deviceToken = null;
}

export const handlers = {
  signInWithGoogle: createSession,
  refreshSession: createSession,
  deleteSession: deleteDeviceToken,

  getCurrentUser: ({ records }) => records.user,
  getSummary: ({ records }) => createSummary(records.summary),
  updateSettings({ records: { user }, body }) {
    const notificationPrefs = { ...user.notificationPrefs, ...body.notificationPrefs };
    return Object.assign(user, body, { notificationPrefs });
  },

  registerDeviceToken({ records, body }) {
    records.deviceToken = body.token;
  },
  deleteDeviceToken,

  checkLiveness: () => ({ status: 'ok' }),
  checkReadiness: () => ({ status: 'ok' }),
};
