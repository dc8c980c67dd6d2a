import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ButtonRow,
  ErrorNotice,
  FormScreen,
  QueryPlaceholder,
  SkeletonList,
  UnavailableState,
  useGoBack,
} from '@/components';
import { SafetySheet } from '@/features/moderation/SafetySheet';

import { isApplicationUnavailable } from '../applicationCache';
import { DecisionButton, NEXT_STATUSES } from '../DecisionButton';
import { applyDecisions, useMakeDecision, usePendingDecisions } from '../useDecisions';
import { ApplicationDetails } from './ApplicationDetails';
import { QueueHeader } from './QueueHeader';
import { useApplicantQueue } from './useApplicantQueue';
import { useApplication } from './useApplication';

/** One application for its poster. The other route parameters select the list to page through. */
export function ApplicationScreen() {
  const { t } = useTranslation();
  const { applicationId, opportunityId, status, sort, q } = useLocalSearchParams();
  const goBack = useGoBack();
  const makeDecision = useMakeDecision();
  const decisions = usePendingDecisions();
  const [currentId, setCurrentId] = useState(applicationId);
  const [isSafetySheetVisible, setIsSafetySheetVisible] = useState(false);
  const queue = useApplicantQueue(currentId, opportunityId, { status, sort, q });
  const query = useApplication(currentId);

  // The list's copy lacks only some links, so it is shown while the full application loads.
  const storedApplication = query.data ?? queue.listedApplication;
  const isUnavailable = isApplicationUnavailable(query.error);
  const application =
    storedApplication && !isUnavailable && applyDecisions(storedApplication, decisions);

  function decideAndAdvance(decidedApplication, newStatus) {
    makeDecision(decidedApplication, newStatus, () => setCurrentId(decidedApplication.id));
    if (queue.position?.nextId) setCurrentId(queue.position.nextId);
  }

  const decisionButtons = application && (
    <ButtonRow>
      {NEXT_STATUSES[application.status].map((nextStatus) => (
        <DecisionButton
          key={nextStatus}
          size="large"
          application={application}
          status={nextStatus}
          onDecide={decideAndAdvance}
        />
      ))}
    </ButtonRow>
  );

  return (
    <FormScreen
      contentKey={currentId}
      header={<QueueHeader position={queue.position} onSelect={setCurrentId} />}
      footer={decisionButtons}
    >
      <ErrorNotice error={queue.nextPageError} onRetry={queue.fetchNextPage} />
      {application && (
        <>
          <ErrorNotice error={query.error} onRetry={query.refetch} />
          <ApplicationDetails
            application={application}
            onMenuPress={() => setIsSafetySheetVisible(true)}
          />
        </>
      )}
      {isUnavailable && (
        <UnavailableState message={t(`applications.detail.unavailable.${query.error.code}`)} />
      )}
      {!storedApplication && !isUnavailable && (
        <QueryPlaceholder query={query} skeleton={<SkeletonList variant="cards" rowCount={3} />} />
      )}
      {storedApplication && (
        <SafetySheet
          user={storedApplication.applicant}
          visible={isSafetySheetVisible}
          onClose={() => setIsSafetySheetVisible(false)}
          onBlocked={goBack}
        />
      )}
    </FormScreen>
  );
}
