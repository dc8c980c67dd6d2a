import { router } from 'expo-router';
import { View } from 'react-native';

import { Card, Text, UserRow } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';

import { ProposalStatusBadge } from './ProposalStatusBadge';

/** @param {{ proposal: import('@/api/schema').components['schemas']['Proposal'] }} props */
export function ProposalCard({ proposal }) {
  const { formatRelativeTime } = useFormatters();

  return (
    <Card onPress={() => router.push(`/proposals/${proposal.id}`)} className="gap-3">
      <UserRow
        user={proposal.otherUser}
        subtitle={formatRelativeTime(proposal.createdAt)}
        wideTrailing={<ProposalStatusBadge status={proposal.status} />}
        className="p-0"
      />
      <View className="gap-1">
        <Text variant="section">{proposal.title}</Text>
        <Text tone="secondary" numberOfLines={2}>
          {proposal.body}
        </Text>
      </View>
    </Card>
  );
}
