import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { countApplicants } from '@/features/opportunities/applicantSummary';

const ILLUSTRATIONS = {
  noMatches: { icon: 'search' },
  noApplicants: { icon: 'people' },
  submitted: { icon: 'checkmark-done', tone: 'success' },
  shortlisted: { icon: 'star', tone: 'warning' },
  declined: { icon: 'archive' },
};

function getEmptyReason(summary, filters) {
  if (summary && countApplicants(summary) === 0) return 'noApplicants';
  return filters.q ? 'noMatches' : filters.status;
}

/** Says why no application matches `filters`, and offers the next step of the review. */
export function EmptyApplicantList({ opportunity, filters, onStatusChange, onClearSearch }) {
  const { t } = useTranslation();
  const summary = opportunity?.applicantSummary;
  const reason = getEmptyReason(summary, filters);

  function getAction() {
    if (filters.q) return { title: t('applications.review.clearSearch'), onPress: onClearSearch };
    if (!summary) return undefined;
    if (filters.status !== 'submitted' && summary.submittedCount > 0) {
      return {
        title: t('applications.review.openNew'),
        onPress: () => onStatusChange('submitted'),
      };
    }
    if (filters.status !== 'shortlisted' && summary.shortlistedCount > 0) {
      return {
        title: t('applications.review.openShortlist'),
        onPress: () => onStatusChange('shortlisted'),
      };
    }
    return {
      title: t('applications.review.viewRequest'),
      onPress: () => router.push(`/opportunities/${opportunity.id}`),
    };
  }

  return (
    <EmptyState
      {...ILLUSTRATIONS[reason]}
      title={t(`applications.review.empty.${reason}.title`)}
      message={t(`applications.review.empty.${reason}.message`)}
      action={getAction()}
    />
  );
}
