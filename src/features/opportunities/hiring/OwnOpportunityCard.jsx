import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvatarStack, Badge, Card, Icon, Text } from '@/components';

import { countApplicants } from '../applicantSummary';
import { OpportunityBadgeRow, OpportunityStatusBadge } from '../OpportunityBadges';

function ApplicantCounts({ summary }) {
  const { t } = useTranslation();
  const { recentApplicants, shortlistedCount, submittedCount } = summary;
  const applicantCount = countApplicants(summary);

  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-2">
      <View className="max-w-full grow flex-row items-center gap-2">
        {applicantCount > 0 && <AvatarStack users={recentApplicants} />}
        <Text variant="caption" tone="secondary" className="shrink">
          {applicantCount > 0
            ? t('opportunities.hiring.applicantCount', { count: applicantCount })
            : t('opportunities.hiring.noApplicants')}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap gap-1.5">
        {submittedCount > 0 && (
          <Badge
            tone="accent"
            label={t('opportunities.hiring.newCount', { count: submittedCount })}
          />
        )}
        {shortlistedCount > 0 && (
          <Badge
            tone="warning"
            label={t('opportunities.hiring.shortlistedCount', { count: shortlistedCount })}
          />
        )}
      </View>
    </View>
  );
}

/** @param {{ opportunity: import('@/api/schema').components['schemas']['Opportunity'] }} props */
export function OwnOpportunityCard({ opportunity }) {
  return (
    <Card
      onPress={() => router.push(`/opportunities/${opportunity.id}/applicants`)}
      className="gap-2.5"
    >
      <OpportunityBadgeRow opportunity={opportunity}>
        <OpportunityStatusBadge status={opportunity.status} />
      </OpportunityBadgeRow>
      <Text variant="section">{opportunity.title}</Text>
      <View className="flex-row items-center gap-1.5">
        <ApplicantCounts summary={opportunity.applicantSummary} />
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </View>
    </Card>
  );
}
