import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Skeleton, Text } from '@/components';
import { countApplicants } from '@/features/opportunities/applicantSummary';

export function ReviewProgressSkeleton() {
  return (
    <View className="gap-2 px-1">
      <Skeleton className="h-5 w-3/4" />
      <Skeleton className="h-3.5 w-2/5" />
      <Skeleton className="h-1.5 w-full" />
    </View>
  );
}

/** The title and status of `opportunity`, and the share of its applicants that is decided. */
export function ReviewProgress({ opportunity }) {
  const { t } = useTranslation();
  const total = countApplicants(opportunity.applicantSummary);
  const reviewed = total - opportunity.applicantSummary.submittedCount;
  const progressText =
    total > 0
      ? t('applications.review.progress', { reviewed, total })
      : t('opportunities.hiring.noApplicants');
  const caption = [t(`opportunities.statuses.${opportunity.status}`), progressText].join(
    t('components.separator'),
  );

  return (
    <View className="px-1">
      <Text variant="section" numberOfLines={2}>
        {opportunity.title}
      </Text>
      <Text variant="caption" tone="secondary" className="mb-2">
        {caption}
      </Text>
      <ProgressBar value={reviewed} max={Math.max(total, 1)} />
    </View>
  );
}
