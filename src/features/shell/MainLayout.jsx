import { Stack } from 'expo-router';
import { useState } from 'react';

import { AuthRedirect } from '@/features/auth/AuthRedirect';
import { usePendingDeepLink } from '@/features/auth/usePendingDeepLink';
import { useSessionRenewal } from '@/features/auth/useSessionRenewal';
import { useTimeZoneSync } from '@/features/auth/useTimeZoneSync';
import { useEventSocket } from '@/features/notifications/useEventSocket';
import { usePushNotifications } from '@/features/notifications/usePushNotifications';
import { useReceiptRecovery } from '@/features/subscription/useReceiptRecovery';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { useStackOptions } from './useStackOptions';

/** The routes that require a signed-in user who has completed onboarding. */
export function MainLayout() {
  const shortId = useCurrentUser()?.shortId ?? null;
  const [initialShortId] = useState(shortId);
  const screenOptions = useStackOptions();

  if (shortId === null) return <AuthRedirect viewerShortId={initialShortId} />;
  return (
    <>
      <Stack screenOptions={screenOptions} />
      <SessionEffects />
    </>
  );
}

// A component of its own, so that the state of these hooks does not render the stack again.
function SessionEffects() {
  useEventSocket();
  usePendingDeepLink();
  usePushNotifications();
  useReceiptRecovery();
  useSessionRenewal();
  useTimeZoneSync();
  return null;
}
