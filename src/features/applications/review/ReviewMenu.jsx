import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components';
import { OpportunityMenu } from '@/features/opportunities/hiring/OpportunityMenu';

import { useDeclineRemaining } from './useDeclineRemaining';

const SORT_ICONS = { newest: 'arrow-down', oldest: 'arrow-up', name: 'text' };

export function ReviewMenu({ opportunity, sort, onSortChange, visible, onClose }) {
  const { t } = useTranslation();
  const declineAction = useDeclineRemaining(opportunity);
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const { submittedCount } = opportunity.applicantSummary;

  const reviewActions = [
    {
      title: t('applications.review.sort'),
      subtitle: t(`applications.review.sorts.${sort}`),
      icon: 'swap-vertical',
      onPress: () => setIsSortSheetVisible(true),
    },
    submittedCount > 0 && {
      ...declineAction,
      subtitle: t('applications.declineRest.waitingCount', { count: submittedCount }),
      icon: 'close-circle',
    },
    {
      title: t('applications.review.viewRequest'),
      icon: 'document-text',
      onPress: () => router.push(`/opportunities/${opportunity.id}`),
    },
  ];
  const sortActions = Object.entries(SORT_ICONS).map(([value, icon]) => ({
    title: t(`applications.review.sorts.${value}`),
    icon,
    selected: value === sort,
    onPress: () => onSortChange(value),
  }));

  return (
    <>
      <OpportunityMenu
        opportunity={opportunity}
        leadingActions={reviewActions}
        visible={visible}
        onClose={onClose}
      />
      <ActionSheet
        title={t('applications.review.sort')}
        actions={sortActions}
        visible={isSortSheetVisible}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </>
  );
}
