import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { getDeviceTimeZone } from '@/i18n/deviceLocale';

import { useSessionStore } from './useSessionStore';

/** Returns the Google sign-in mutation. A cancelled flow succeeds without starting a session. */
export function useSignIn() {
  const api = useApi();
  const { auth } = useServices();
  const { i18n } = useTranslation();
  const startSession = useSessionStore((state) => state.startSession);

  return useMutation({
    async mutationFn() {
      const idToken = await auth.requestIdToken();
      if (idToken === null) return;

      const body = { idToken, locale: i18n.language, timeZone: getDeviceTimeZone() };
      await startSession(await api.POST('/auth/google', { body }));
    },
  });
}
