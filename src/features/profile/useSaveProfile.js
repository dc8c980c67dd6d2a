import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { normalizeText } from '@/utils/text';

/** A mutation that saves the values of the profile form. */
export function useSaveProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { createUploadFile } = useServices();
  // The form's `photoUrl` that the server has, so that a retry does not upload it again.
  const savedPhotoUrlRef = useRef(useCurrentUser().photoUrl);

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
      // The photo goes first, because the first profile save ends Onboarding.
      if (photoUrl !== savedPhotoUrlRef.current) {
        await cacheUser(await savePhoto(photoUrl));
        savedPhotoUrlRef.current = photoUrl;
      }
      return api.PUT('/me/profile', {
        body: { displayName: normalizeText(displayName), category, bio: normalizeText(bio) },
      });
    },
    onSuccess: cacheUser,
  });
}
