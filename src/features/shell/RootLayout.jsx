import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useCurrentUserQuery } from '@/features/auth/useCurrentUserQuery';
import { useSessionStore } from '@/features/auth/useSessionStore';
import { i18n } from '@/i18n';
import { useAppFonts } from '@/theme';

import { AccountLoadingScreen } from './AccountLoadingScreen';
import { AppProviders } from './AppProviders';
import { useLanguageSync } from './useLanguageSync';
import { useStackOptions } from './useStackOptions';

/** Keeps the splash screen until the fonts and the stored session are loaded. */
export function RootLayout() {
  const areFontsLoaded = useAppFonts();
  const isRestoring = useSessionStore((state) => state.isRestoring);

  return areFontsLoaded && !isRestoring ? <LoadedApp /> : null;
}

function LoadedApp() {
  const hasSession = useSessionStore((state) => state.session !== null);
  const userQuery = useCurrentUserQuery();
  const user = hasSession ? (userQuery.data ?? null) : null;

  useLanguageSync(hasSession ? user?.locale : i18n.language);
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <AppProviders user={user}>
      {hasSession && !user ? <AccountLoadingScreen query={userQuery} /> : <RootStack user={user} />}
    </AppProviders>
  );
}

// When a guard removes the open route, the stack continues at the first route that remains.
function RootStack({ user }) {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={user?.shortId === null}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Screen name="(main)" />
    </Stack>
  );
}
