import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

/** Returns the Button props of "Post a request". */
export function usePostAction() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return {
    title: t('opportunities.hiring.post'),
    icon: 'add',
    disabled: isOffline,
    onPress: () => router.push('/opportunities/edit'),
  };
}
