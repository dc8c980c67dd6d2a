import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, EmptyState, PaginatedList, ShareCodeEmptyState } from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { ProposalCard } from './ProposalCard';
import { useProposals } from './proposalQueries';

const DIRECTION_ICONS = { received: 'file-tray', sent: 'paper-plane' };

function EmptyInbox() {
  const { t } = useTranslation();
  const { proposalPolicy } = useCurrentUser();

  return (
    <ShareCodeEmptyState
      icon={DIRECTION_ICONS.received}
      title={t('proposals.emptyInbox.title')}
      message={t(`proposals.emptyInbox.policies.${proposalPolicy}`)}
      secondaryAction={{
        title: t('proposals.emptyInbox.changePolicy'),
        onPress: () => router.push('/settings'),
      }}
    />
  );
}

function EmptySent() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={DIRECTION_ICONS.sent}
      title={t('proposals.emptySent.title')}
      message={t('proposals.emptySent.message')}
      action={{
        title: t('proposals.emptySent.openContacts'),
        icon: 'people',
        onPress: () => router.navigate('/network?segment=contacts'),
      }}
    />
  );
}

export function ProposalsSegment() {
  const { t } = useTranslation();
  const [direction, setDirection] = useState('received');
  const query = useProposals(direction);

  return (
    <PaginatedList
      query={query}
      variant="cards"
      header={
        <ChipGroup>
          {Object.entries(DIRECTION_ICONS).map(([value, icon]) => (
            <Chip
              key={value}
              label={t(`proposals.directions.${value}`)}
              icon={icon}
              showCheck={false}
              selected={value === direction}
              onPress={() => setDirection(value)}
            />
          ))}
        </ChipGroup>
      }
      renderItem={({ item }) => <ProposalCard proposal={item} />}
      empty={direction === 'received' ? <EmptyInbox /> : <EmptySent />}
    />
  );
}
