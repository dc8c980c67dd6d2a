import { router } from 'expo-router';
import { View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components';
import { ApplicationStatusBadge } from '@/features/applications/ApplicationStatusBadge';

import { OpportunityBadgeRow, OpportunityKindBadge } from '../OpportunityBadges';

/** @param {{ opportunity: import('@/api/schema').components['schemas']['Opportunity'] }} props */
export function OpportunityCard({ opportunity }) {
  const { ownApplication, poster } = opportunity;

  return (
    <Card onPress={() => router.push(`/opportunities/${opportunity.id}`)} className="gap-2.5">
      <OpportunityBadgeRow opportunity={opportunity}>
        <OpportunityKindBadge kind={opportunity.kind} />
      </OpportunityBadgeRow>
      <View className="gap-1">
        <Text variant="section">{opportunity.title}</Text>
        <Text tone="secondary" numberOfLines={2}>
          {opportunity.description}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Avatar user={poster} size={32} />
        <Text variant="caption" weight="semibold" numberOfLines={2} className="flex-1">
          {poster.displayName}
        </Text>
        {ownApplication && <ApplicationStatusBadge status={ownApplication.status} />}
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </View>
    </Card>
  );
}
