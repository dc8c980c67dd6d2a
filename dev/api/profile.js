import { ApiError } from '@/api/ApiError';

import { createId } from '../fakeRecords';

const ASSIGNED_SHORT_ID = 'N3WU5ER8';

export const createRecords = () => ({ profiles: [] });

export const handlers = {
  updateProfile: ({ records: { user }, body }) =>
    Object.assign(user, { bio: '', ...body, shortId: user.shortId ?? ASSIGNED_SHORT_ID }),

  uploadPhoto: ({ records }) =>
    Object.assign(records.user, { photoUrl: `/photos/${createId()}.jpg` }),

  deletePhoto: ({ records }) => Object.assign(records.user, { photoUrl: null }),

  getProfile({ records, params }) {
    const profile = records.profiles.find(({ shortId }) => shortId === params.shortId);
    if (!profile) throw new ApiError('profile_unavailable');
    return profile;
  },
};
