import { useTranslation } from 'react-i18next';

import { useGoBack } from '../layout/useGoBack';
import { EmptyState } from './EmptyState';

/** Replaces a record that the user cannot read, whatever the reason. */
export function UnavailableState(emptyStateProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <EmptyState
      icon="eye-off"
      title={t('common.noLongerAvailable')}
      action={{ title: t('components.goBack'), onPress: goBack }}
      {...emptyStateProps}
    />
  );
}
