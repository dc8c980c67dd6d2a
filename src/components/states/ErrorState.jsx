import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';

import { useAnnouncement } from '../base/useAnnouncement';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

/** A failed request in place of the content. */
export function ErrorState({ error, onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('components.errorTitle')}
      message={message}
      action={onRetry && { title: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
      {...emptyStateProps}
    />
  );
}

/** A failed request beside content or input that stays. Renders nothing without `error`. */
export function ErrorNotice({ error, onRetry, className }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error)}
      action={onRetry && { title: t('common.retry'), onPress: () => onRetry() }}
      className={className}
    />
  );
}
