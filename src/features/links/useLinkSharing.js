import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { useCopyText, useToast } from '@/components';

/** Returns functions that pass a link's URL to the clipboard and to the system share sheet. */
export function useLinkSharing() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const showToast = useToast();

  return {
    copyLink: (link) => copyText(link.url, t('links.copied')),
    shareLink: (link) =>
      Share.share({ message: link.url }).catch(() =>
        showToast({ tone: 'danger', message: t('links.shareFailed') }),
      ),
  };
}
