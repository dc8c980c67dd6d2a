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
    <View className="flex-row items-center gap-2">
      {applicantCount > 0 && <AvatarStack users={recentApplicants} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="max-w-full">
          <Text variant="caption" tone="secondary">
            {applicantCount > 0
              ? t('opportunities.hiring.applicantCount', { count: applicantCount })
              : t('opportunities.hiring.noApplicants')}
          </Text>
          {shortlistedCount > 0 && (
            <Text variant="caption" weight="semibold" tone="warning">
              {t('opportunities.hiring.shortlistedCount', { count: shortlistedCount })}
            </Text>
          )}
        </View>
        {submittedCount > 0 && (
          <Badge
            tone="accent"
            label={t('opportunities.hiring.newCount', { count: submittedCount })}
          />
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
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
      <ApplicantCounts summary={opportunity.applicantSummary} />
    </Card>
  );
}
