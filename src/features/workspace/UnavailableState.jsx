import { useTranslation } from 'react-i18next';

import { EmptyState, useGoBack } from '@/components';

/** Replaces a proposal, opportunity or application that the user can no longer read. */
export function UnavailableState({ message }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <EmptyState
      icon="eye-off"
      tone="neutral"
      title={t('common.noLongerAvailable')}
      message={message}
      action={{ title: t('workspace.goBack'), onPress: goBack }}
    />
  );
}
