import * as Clipboard from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useOverlayStore } from './overlayStore';

/** Returns `showToast({ message, tone, icon, action })`. A toast replaces the last. */
export function useToast() {
  return useOverlayStore((state) => state.showToast);
}

/** Returns `showErrorToast(error, retry)`. With `retry`, the toast offers Retry. */
export function useErrorToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    (error, retry) =>
      showToast({
        tone: 'danger',
        message: getErrorMessage(error),
        // As a mutation's onError, this function receives the variables as its second argument.
        action: typeof retry === 'function' && { title: t('common.retry'), onPress: retry },
      }),
    [getErrorMessage, showToast, t],
  );
}

/** Returns `copyText(text, message)`, which confirms the copy with a toast. */
export function useCopyText() {
  const showToast = useToast();
  return useCallback(
    async (text, message) => {
      await Clipboard.setStringAsync(text);
      showToast({ message });
    },
    [showToast],
  );
}
