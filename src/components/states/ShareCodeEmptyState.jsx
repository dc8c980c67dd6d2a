import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

/** The EmptyState of content that appears once other people have the user's profile code. */
export function ShareCodeEmptyState(emptyStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      action={{
        title: t('components.shareCode'),
        icon: 'qr-code',
        onPress: () => router.navigate('/share'),
      }}
      {...emptyStateProps}
    />
  );
}
