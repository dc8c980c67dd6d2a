import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from '@/api/queryKeys';
import {
  Badge,
  EmptyState,
  Icon,
  ListRow,
  PaginatedList,
  Spinner,
  useErrorToast,
  useToast,
} from '@/components';
import { usePaywall } from '@/features/subscription/usePaywall';
import { useApi } from '@/hooks/useApi';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';

import { PLACE_KIND_ICONS } from './PlaceTile';
import { usePlaceMutations } from './usePlaceMutations';
import { usePlaces } from './usePlaces';

const getProviderPlaceId = (place) => place.providerPlaceId;

function ResultStatus({ isSaved, isSaving }) {
  const { t } = useTranslation();
  if (isSaved) return <Badge icon="checkmark" tone="success" label={t('places.add.saved')} />;
  if (isSaving) return <Spinner />;
  return <Icon name="add-circle-outline" size={24} tone="accent" />;
}

/** The gazetteer's matches for `searchText`. Pressing one saves it and calls `onSaved`. */
export function PlaceSearchResults({ searchText, onSaved }) {
  const { t } = useTranslation();
  const api = useApi();
  const { locale } = useCurrentUser();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { openPaywallForError } = usePaywall();
  const { createPlace } = usePlaceMutations();
  const savedIds = usePlaces().items.map(getProviderPlaceId);
  const query = useQuery({
    queryKey: [...queryKeys.placeSearch, locale, searchText],
    queryFn: ({ signal }) =>
      api.GET('/places/search', { params: { query: { q: searchText } }, signal }),
  });

  function saveResult(result) {
    const retry = () => saveResult(result);
    createPlace.mutate(result.providerPlaceId, {
      onSuccess: (place) => {
        showToast({ message: t('places.add.done', { name: place.name }) });
        onSaved();
      },
      onError: (error) => {
        if (!openPaywallForError(error, retry)) showErrorToast(error, retry);
      },
    });
  }

  function renderResult({ item: result }) {
    const isSaved = savedIds.includes(result.providerPlaceId);
    const isSaving = createPlace.isPending && createPlace.variables === result.providerPlaceId;
    const pressProps = {
      disabled: isOffline || createPlace.isPending,
      onPress: () => saveResult(result),
    };

    return (
      <ListRow
        icon={PLACE_KIND_ICONS[result.kind]}
        title={result.name}
        subtitle={result.address}
        trailing={<ResultStatus isSaved={isSaved} isSaving={isSaving} />}
        {...(!isSaved && pressProps)}
      />
    );
  }

  return (
    <PaginatedList
      query={query}
      items={query.data?.items}
      keyExtractor={getProviderPlaceId}
      renderItem={renderResult}
      empty={
        <EmptyState
          icon="search"
          title={t('places.add.noMatchTitle')}
          message={t('places.add.noMatchMessage')}
        />
      }
    />
  );
}
