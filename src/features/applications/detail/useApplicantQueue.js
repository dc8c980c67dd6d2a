import { useState } from 'react';

import { useApplicants, usePagePrefetch } from '../useApplicants';

/**
 * Locates `currentId` in the list that `opportunityId` and `filters` select. The queue only grows:
 * a decided application keeps its index, so Previous returns to it and Next skips no application.
 */
export function useApplicantQueue(currentId, opportunityId, filters) {
  const { applications, listQuery, statusCount } = useApplicants(opportunityId, filters, {
    enabled: Boolean(opportunityId),
    refetchOnMount: false,
  });
  const [queuedIds, setQueuedIds] = useState([]);
  const ids = [...new Set([...queuedIds, ...applications.map(({ id }) => id)])];
  if (ids.length > queuedIds.length) setQueuedIds(ids);

  const index = ids.indexOf(currentId);
  usePagePrefetch(listQuery, ids.length - 1 - index);

  // The server counts applications by status, but not the matches of a search.
  const isTotalKnown = !listQuery.hasNextPage || (!filters.q && statusCount !== undefined);
  const unloadedCount = listQuery.hasNextPage ? statusCount - applications.length : 0;
  const position = {
    number: index + 1,
    total: isTotalKnown ? ids.length + unloadedCount : undefined,
    previousId: ids[index - 1],
    nextId: ids[index + 1],
  };

  return {
    listedApplication: listQuery.items.find(({ id }) => id === currentId),
    position: index >= 0 ? position : undefined,
    nextPageError: listQuery.hasNextPage && index === ids.length - 1 ? listQuery.error : null,
    fetchNextPage: listQuery.fetchNextPage,
  };
}
