import { useServices } from '@/hooks/useServices';

import { useRegisterDeviceToken } from './useRegisterDeviceToken';

/** Returns a function that requests the notification permission and resolves to false if denied. */
export function useEnableNotifications() {
  const { push } = useServices();
  const registration = useRegisterDeviceToken();

  return async () => {
    const isGranted = await push.requestPermission();
    // usePushNotifications repeats a failed registration.
    if (isGranted) registration.mutate();
    return isGranted;
  };
}
