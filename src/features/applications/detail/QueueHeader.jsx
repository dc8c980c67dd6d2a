import { useTranslation } from 'react-i18next';

import { IconButton, ScreenHeader } from '@/components';

/** Shows `position` from `useApplicantQueue`. Previous and Next call `onSelect(applicationId)`. */
export function QueueHeader({ position, onSelect }) {
  const { t } = useTranslation();
  if (!position) return <ScreenHeader title={t('applications.detail.title')} />;

  const { number, total, previousId, nextId } = position;
  return (
    <ScreenHeader
      title={
        total === undefined
          ? t('applications.detail.title')
          : t('applications.detail.position', { number, total })
      }
      actions={
        <>
          <IconButton
            icon="chevron-up"
            label={t('applications.detail.previous')}
            disabled={!previousId}
            onPress={() => onSelect(previousId)}
          />
          <IconButton
            icon="chevron-down"
            label={t('applications.detail.next')}
            disabled={!nextId}
            onPress={() => onSelect(nextId)}
          />
        </>
      }
    />
  );
}
