import { useMutation, useQueryClient } from '@tanstack/react-query';

import { mapPageItems } from '@/api/pages';
import { invalidateQueries, queryKeys } from '@/api/queryKeys';
import { useApi } from '@/hooks/useApi';

const omitPlace = (places, id) => places.filter((place) => place.id !== id);

/** Writes to places. Each one updates the cached list at once, then refetches it. */
export function usePlaceMutations() {
  const api = useApi();
  const queryClient = useQueryClient();

  function updateCache(mapPlaces) {
    queryClient.setQueryData(queryKeys.places, (data) => mapPageItems(data, mapPlaces));
    invalidateQueries(queryClient, [queryKeys.places, queryKeys.summary]);
  }

  // The server deduplicates by providerPlaceId, so a retry needs no client ID.
  const createPlace = useMutation({
    mutationFn: (providerPlaceId) => api.POST('/places', { body: { providerPlaceId } }),
    onSuccess: (place) =>
      updateCache((places, pageIndex) => [
        ...(pageIndex === 0 ? [place] : []),
        ...omitPlace(places, place.id),
      ]),
  });

  const renamePlace = useMutation({
    mutationFn: ({ id, name }) =>
      api.PATCH('/places/{id}', { params: { path: { id } }, body: { name } }),
    onSuccess: (place) =>
      updateCache((places) => places.map((item) => (item.id === place.id ? place : item))),
  });

  const deletePlace = useMutation({
    mutationFn: (id) => api.DELETE('/places/{id}', { params: { path: { id } } }),
    onSuccess: (_response, id) => updateCache((places) => omitPlace(places, id)),
  });

  return { createPlace, renamePlace, deletePlace };
}
