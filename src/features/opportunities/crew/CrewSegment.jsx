import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, PaginatedList, SearchField } from '@/components';
import { useSearchText } from '@/hooks/useSearchText';

import { usePostAction } from '../hiring/usePostAction';
import { useOpenOpportunities } from '../opportunityQueries';
import { CrewFilters } from './CrewFilters';
import { OpportunityCard } from './OpportunityCard';

export function CrewSegment() {
  const { t } = useTranslation();
  const postAction = usePostAction();
  const search = useSearchText();
  const searchQuery = search.searchText || undefined;
  const [filters, setFilters] = useState({});
  const query = useOpenOpportunities({ ...filters, q: searchQuery });
  const isFiltered = Boolean(searchQuery || filters.kind || filters.category);

  function clearFilters() {
    search.setText('');
    setFilters({});
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('opportunities.crew.noMatchesTitle')}
      message={t('opportunities.crew.noMatchesMessage')}
      action={{ title: t('opportunities.crew.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="people"
      title={t('opportunities.crew.emptyTitle')}
      message={t('opportunities.crew.emptyMessage')}
      action={postAction}
    />
  );

  return (
    <PaginatedList
      query={query}
      variant="cards"
      header={
        <>
          <Card padded={false}>
            <ListRow
              icon="documents"
              title={t('applications.own.title')}
              onPress={() => router.push('/applications')}
            />
          </Card>
          <SearchField
            placeholder={t('opportunities.crew.search')}
            value={search.text}
            onChangeText={search.setText}
          />
          <CrewFilters filters={filters} onChange={setFilters} />
        </>
      }
      renderItem={({ item }) => <OpportunityCard opportunity={item} />}
      empty={emptyState}
    />
  );
}
