import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconButton,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonList,
  UnavailableState,
  useGoBack,
} from '@/components';
import { ApplySheet } from '@/features/applications/own/ApplySheet';
import { OwnApplicationStatus } from '@/features/applications/own/OwnApplicationStatus';
import { SafetySheet } from '@/features/moderation/SafetySheet';
import { openProfile } from '@/features/network/openProfile';
import { useIsOffline } from '@/hooks/useIsOffline';

import { OpportunityMenu } from './hiring/OpportunityMenu';
import { OpportunityDetails } from './OpportunityDetails';
import { useOpportunity } from './opportunityQueries';

function OpportunityContent({ opportunity }) {
  const { t } = useTranslation();
  const { ownApplication, poster, status } = opportunity;

  return (
    <>
      {status === 'closed' && (
        <Notice tone="warning" icon="lock-closed" message={t('opportunities.closedNotice')} />
      )}
      {ownApplication && <OwnApplicationStatus application={ownApplication} poster={poster} />}
      <OpportunityDetails
        opportunity={opportunity}
        onPosterPress={() => openProfile(poster.shortId)}
      />
    </>
  );
}

export function OpportunityScreen() {
  const { t } = useTranslation();
  const { opportunityId } = useLocalSearchParams();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const query = useOpportunity(opportunityId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isApplySheetVisible, setIsApplySheetVisible] = useState(false);

  const isUnavailable = query.error?.code === 'opportunity_unavailable';
  const opportunity = isUnavailable ? undefined : query.data;
  const isOwn = Boolean(opportunity?.applicantSummary);
  const menuProps = { visible: isMenuVisible, onClose: () => setIsMenuVisible(false) };

  const menuButton = opportunity && (
    <IconButton
      icon="ellipsis-horizontal"
      label={isOwn ? t('opportunities.menu.open') : t('workspace.reportOrBlock')}
      onPress={() => setIsMenuVisible(true)}
    />
  );
  const reviewButton = isOwn && (
    <Button
      size="large"
      icon="people"
      title={t('opportunities.reviewApplicants')}
      onPress={() => router.dismissTo(`/opportunities/${opportunityId}/applicants`)}
    />
  );
  const applyButton = opportunity?.status === 'open' && !opportunity.ownApplication && (
    <Button
      size="large"
      title={t('applications.apply.title')}
      disabled={isOffline}
      onPress={() => setIsApplySheetVisible(true)}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('opportunities.title')} actions={menuButton} />}
      footer={reviewButton || applyButton}
      onRefresh={query.refetch}
    >
      {isUnavailable ? (
        <UnavailableState message={t('opportunities.unavailable')} />
      ) : (
        <QueryView query={query} skeleton={<SkeletonList variant="cards" rowCount={2} />}>
          {() => <OpportunityContent opportunity={opportunity} />}
        </QueryView>
      )}
      {isOwn && <OpportunityMenu opportunity={opportunity} {...menuProps} />}
      {/* These use the last loaded data, so a draft survives opportunity_unavailable. */}
      {query.data && !isOwn && (
        <>
          <SafetySheet user={query.data.poster} onBlocked={goBack} {...menuProps} />
          <ApplySheet
            opportunity={query.data}
            visible={isApplySheetVisible}
            onClose={() => setIsApplySheetVisible(false)}
          />
        </>
      )}
    </Screen>
  );
}
