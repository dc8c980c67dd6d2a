import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, SectionHeader, Text, UserRow } from '@/components';
import { openProfile } from '@/features/network/openProfile';
import { useFormatters } from '@/hooks/useFormatters';

import { ProposalStatusBadge } from './ProposalStatusBadge';

/** @param {{ proposal: import('@/api/schema').components['schemas']['Proposal'] }} props */
export function ProposalDetails({ proposal }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { direction, otherUser, status } = proposal;

  return (
    <>
      <SectionHeader variant="label" title={t(`proposals.otherUser.${direction}`)} />
      <Card padded={false}>
        <UserRow user={otherUser} onPress={() => openProfile(otherUser.shortId)} className="p-4" />
      </Card>
      <Card className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <ProposalStatusBadge status={status} />
          <Text variant="caption" tone="secondary">
            {formatDate(proposal.createdAt)}
          </Text>
        </View>
        <Text role="heading" aria-level={2} variant="title">
          {proposal.title}
        </Text>
        <Text selectable>{proposal.body}</Text>
      </Card>
      <Notice
        tone={status === 'accepted' ? 'success' : 'info'}
        message={t(`proposals.notices.${direction}.${status}`, { name: otherUser.displayName })}
      />
    </>
  );
}
