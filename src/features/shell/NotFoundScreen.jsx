import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen contentClassName="justify-center">
      <EmptyState
        icon="compass-outline"
        title={t('shell.notFound.title')}
        message={t('shell.notFound.message')}
        action={{ title: t('shell.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
