import { useMutation, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { normalizeText } from '@/utils/text';

/** A mutation that saves the values of the profile form, with the photo if `isPhotoChanged`. */
export function useSaveProfile({ isPhotoChanged }) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createUploadFile } = useServices();
  const isOnboarded = useCurrentUser().shortId !== null;

  async function cacheUser(user) {
    // A refetch that started before the write would overwrite `user` with older values.
    await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
    queryClient.setQueryData(queryKeys.currentUser, user);
  }

  async function savePhoto(photoUri) {
    if (!photoUri) return api.DELETE('/me/photo');
    const body = new FormData();
    body.append('photo', await createUploadFile(photoUri));
    return api.PUT('/me/photo', { body });
  }

  return useMutation({
    async mutationFn({ photoUrl, displayName, category, bio }) {
      const user = await api.PUT('/me/profile', {
        body: { displayName: normalizeText(displayName), category, bio: normalizeText(bio) },
      });
      if (!isPhotoChanged) return user;
      // Caching the first shortId ends Onboarding, which must stay open if the upload fails.
      if (isOnboarded) await cacheUser(user);
      return savePhoto(photoUrl);
    },
    onSuccess: cacheUser,
  });
}
