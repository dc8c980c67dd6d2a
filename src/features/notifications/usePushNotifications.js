import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { invalidateQueries } from '@/api/queryKeys';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { useServices } from '@/hooks/useServices';

import { getChangedQueryKeys, getEventHref } from './events';
import { useRegisterDeviceToken } from './useRegisterDeviceToken';

/** Keeps the device token registered, and opens the screen of a pressed notification. */
export function usePushNotifications() {
  const { notificationPrefs } = useCurrentUser();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const registration = useRegisterDeviceToken();

  useOnlineEffect(() => {
    // A token can rotate, and the permission can be granted in the system settings.
    if (Object.values(notificationPrefs).includes(true)) registration.mutate();
  });

  useEffect(
    () =>
      push.onMessage(({ event, wasOpened }) => {
        invalidateQueries(queryClient, getChangedQueryKeys(event));
        const href = getEventHref(event);
        if (wasOpened && href) router.push(href);
      }),
    [push, queryClient],
  );
}
