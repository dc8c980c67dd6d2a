import { queryKeys } from '@/api/queryKeys';
import { usePaginatedQuery } from '@/hooks/usePaginatedQuery';

/** The user's places, newest first. The loaded pages are persisted for offline use. */
export function usePlaces() {
  return usePaginatedQuery({ queryKey: queryKeys.places, path: '/places' });
}
