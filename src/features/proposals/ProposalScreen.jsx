import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonList,
  UnavailableState,
  useGoBack,
} from '@/components';
import { SafetySheet } from '@/features/moderation/SafetySheet';

import { ProposalActions } from './ProposalActions';
import { ProposalDetails } from './ProposalDetails';
import { useProposal } from './proposalQueries';

export function ProposalScreen() {
  const { t } = useTranslation();
  const { proposalId } = useLocalSearchParams();
  const goBack = useGoBack();
  const query = useProposal(proposalId);
  const [isSafetySheetVisible, setIsSafetySheetVisible] = useState(false);
  const proposal = query.data;

  if (query.error?.code === 'not_found') {
    return (
      <Screen header={<ScreenHeader title={t('proposals.title')} />}>
        <UnavailableState message={t('proposals.unavailable')} />
      </Screen>
    );
  }

  const hasActions = ['pending', 'accepted'].includes(proposal?.status);
  const menuButton = proposal && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('workspace.reportOrBlock')}
      onPress={() => setIsSafetySheetVisible(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('proposals.title')} actions={menuButton} />}
      footer={hasActions && <ProposalActions proposal={proposal} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList variant="cards" rowCount={2} />}>
        {() => <ProposalDetails proposal={proposal} />}
      </QueryView>
      {proposal && (
        <SafetySheet
          user={proposal.otherUser}
          visible={isSafetySheetVisible}
          onClose={() => setIsSafetySheetVisible(false)}
          onBlocked={goBack}
        />
      )}
    </Screen>
  );
}
