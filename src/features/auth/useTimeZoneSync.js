import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOnlineEffect } from '@/hooks/useOnlineEffect';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';

/** Sends the device's time zone, in which the server counts days and times the weekly summary. */
export function useTimeZoneSync() {
  const user = useCurrentUser();
  const updateSettings = useUpdateSettings();

  useOnlineEffect(() => {
    const timeZone = getDeviceTimeZone();
    if (timeZone && timeZone !== user.timeZone) updateSettings.mutate({ timeZone });
  });
}
