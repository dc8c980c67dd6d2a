import { useEffect, useMemo } from 'react';

import { COUNT_FIELDS, moveApplicantCount } from '@/features/opportunities/applicantSummary';
import { useOpportunity } from '@/features/opportunities/opportunityQueries';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

import { getApplicationListKey } from './applicationCache';
import { applyDecisions, usePendingDecisions } from './useDecisions';

const MIN_REMAINING_COUNT = 8;

/**
 * The applications to `opportunityId` that match `filters` (`{ status, sort, q }`), and the
 * opportunity with its counts. Both include the pending decisions.
 */
export function useApplicants(opportunityId, filters, queryOptions) {
  const decisions = usePendingDecisions();
  const opportunityQuery = useOpportunity(opportunityId);
  const listQuery = usePaginatedQuery({
    queryKey: getApplicationListKey(opportunityId, filters),
    path: '/opportunities/{id}/applications',
    params: { path: { id: opportunityId }, query: filters },
    ...queryOptions,
  });

  // A decided application stays in its cached page, so Undo restores it at the same index.
  const applications = useMemo(
    () =>
      listQuery.items
        .map((application) => applyDecisions(application, decisions))
        .filter((application) => application.status === filters.status),
    [decisions, filters.status, listQuery.items],
  );

  // Only the poster receives applicantSummary.
  const storedOpportunity = opportunityQuery.data?.applicantSummary && opportunityQuery.data;
  const opportunity =
    storedOpportunity &&
    decisions
      .filter(({ application }) => application.opportunityId === opportunityId)
      .reduce(
        (result, { application, status }) => moveApplicantCount(result, application.status, status),
        storedOpportunity,
      );

  return {
    applications,
    listQuery,
    opportunity,
    opportunityQuery,
    statusCount: opportunity?.applicantSummary[COUNT_FIELDS[filters.status]],
    hasPendingDecisions: decisions.length > 0,
  };
}

/** Loads the next page when `remainingCount` is low, since deciding involves no scrolling. */
export function usePagePrefetch(listQuery, remainingCount) {
  const { fetchNextPage, fetchStatus, hasNextPage, isError, data } = listQuery;
  const shouldFetch =
    hasNextPage && !isError && fetchStatus === 'idle' && remainingCount < MIN_REMAINING_COUNT;

  useEffect(() => {
    if (shouldFetch) fetchNextPage({ cancelRefetch: false });
  }, [data, fetchNextPage, shouldFetch]);
}
