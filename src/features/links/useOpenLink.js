import * as Linking from 'expo-linking';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { useApi } from '@/hooks/useApi';

/** Returns a function that opens a link's URL and records the tap without waiting for it. */
export function useOpenLink() {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();

  return useCallback(
    (link) => {
      Linking.openURL(link.url).catch(() =>
        showToast({ tone: 'danger', message: t('links.openFailed') }),
      );
      // An unsaved link has no id, and only the owner, whose taps do not count, receives tapCount.
      if (link.id === undefined || link.tapCount !== undefined) return;
      // The viewer has left the app and cannot act on a failure.
      api.POST('/links/{id}/taps', { params: { path: { id: link.id } } }).catch(() => {});
    },
    [api, showToast, t],
  );
}
