import { router } from 'expo-router';
import { useCallback } from 'react';

import { ErrorNotice, PaginatedList, QueryPlaceholder, SkeletonList } from '@/components';

import { usePagePrefetch } from '../useApplicants';
import { useMakeDecision } from '../useDecisions';
import { ApplicantCard } from './ApplicantCard';
import { DeclineRemainingPrompt } from './DeclineRemainingPrompt';

/** The cards of `applicants`, which is the result of `useApplicants` for `filters`. */
export function ApplicantList({ applicants, filters, empty }) {
  const { applications, listQuery, opportunity, opportunityQuery } = applicants;
  const makeDecision = useMakeDecision();
  usePagePrefetch(listQuery, applications.length);

  const openApplication = useCallback(
    ({ id, opportunityId }) =>
      router.push({ pathname: `/applications/${id}`, params: { opportunityId, ...filters } }),
    [filters],
  );

  const isUpdating = listQuery.isFetching || applicants.hasPendingDecisions;
  const isIncomplete = listQuery.hasNextPage || (isUpdating && applicants.statusCount > 0);
  const canCompleteReview =
    filters.status === 'shortlisted' &&
    applications.length > 0 &&
    opportunity?.applicantSummary.submittedCount > 0;
  // One notice and one Retry cover both queries.
  const refetch = () => Promise.all([listQuery.refetch(), opportunityQuery.refetch()]);
  const countsError = listQuery.isError ? null : opportunityQuery.error;

  return (
    <PaginatedList
      query={{ ...listQuery, refetch }}
      items={applications}
      variant="cards"
      header={countsError && <ErrorNotice error={countsError} onRetry={refetch} />}
      renderItem={({ item }) => (
        <ApplicantCard application={item} onOpen={openApplication} onDecide={makeDecision} />
      )}
      footer={canCompleteReview && <DeclineRemainingPrompt opportunity={opportunity} />}
      empty={
        isIncomplete ? (
          <QueryPlaceholder query={listQuery} skeleton={<SkeletonList variant="cards" />} />
        ) : (
          empty
        )
      }
    />
  );
}
